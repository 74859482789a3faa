import { DIGIT, NUMBER_START } from './digitPatterns';

/** A leading 0 starts a phone number instead. */
const ADDRESS_NUMBER = `[1-9１-９]${DIGIT}{0,3}(?:[-－]${DIGIT}{1,4})?`;

/** What can be attached to an address number. Any other attached letter is a unit: 3개, 5m, 30평. */
const ADDRESS_SUFFIX = '입니다|이(?![상하내])|인데|예요|요|에|으?로|은|는|앞|옆|근처|건물';

/** A short unit must end its word, because it also starts building names: 장미빌라, 대림아파트. */
const SPACED_UNIT =
  '개(?![나봉포화])|군데|미터|센티|인치|와트|볼트|암페어|시간|만 ?원|정도|세트|회로' +
  '|(?:[대등구곳장평층시분일원만]|[cm]?m|k?w|[avk]|ea)(?![가-힣a-z])';

/** Fails inside a decimal, an amount, a date, a time, a range or a size, and before a unit. */
const ADDRESS_NUMBER_END =
  `(?![a-z%]|[-－]|[.,:/]?${DIGIT}| ?[~x×*] ?${DIGIT}| (?:${SPACED_UNIT}))` +
  `(?=$|[^가-힣]|${ADDRESS_SUFFIX})`;

/** `로` is also a particle and the end of nouns. These endings come before a bare number in job text. */
const NON_ROAD_ENDING =
  '(?:으|[걸거]|[그제음는]대|회|난|통|추가|별도|정도|최소|최대|무료|카드|이체|짜리|개|하나' +
  '|거실|욕실|장실|용도실|사무실|베란다|엘이디|라이트|콘센트|스위치|차단기|기구|전구|레일)로';

/** 월드컵로13길 19, 판교역로 192번길 14-1, 성미산로1안길 5. */
const SIDE_ROAD = `[가-힣]{1,10}${DIGIT}{0,2}로 ?${DIGIT}{1,4}[가-힣]{0,2}길 ?${ADDRESS_NUMBER}`;

/** 망원로 57, 가산디지털1로 168, 경리단길 12. Of the two-syllable words, such as 따로, only 종로 is common as a road. */
const ROAD =
  `(?:[가-힣]{2,10}${DIGIT}{0,2}[로길]|종로)(?<!${NON_ROAD_ENDING}) ?${ADDRESS_NUMBER}` +
  `(?: ?번지|${ADDRESS_NUMBER_END})`;

/** These are whole words, because 정자동 and 성수동 end in them. */
const NON_DISTRICT_WORD =
  '(?<![가-힣])(?:[자수이진연가변공]동|오?작동|[수처정거유자소관분미빨]리|배터리|마무리|모서리)|짜리';

/** Only the number matches, because the district is public: 망원동 123-4, 성수동1가 656, 양수리 산 12. */
const LOT =
  `(?<=[가-힣](?:${DIGIT}?동|${DIGIT}가|리)(?<!${NON_DISTRICT_WORD}) ?)` +
  `(?:산 ?)?${ADDRESS_NUMBER}${ADDRESS_NUMBER_END}`;

const MARKED_LOT = `${NUMBER_START}${ADDRESS_NUMBER} ?번지`;

const ROMANIZED_NAME = '[a-z]+-(?:daero|ro|gil)\\b(?: \\d+[a-z]*-gil\\b)?';

/** 57 Mangwon-ro, 19 World Cup-ro 13-gil, Mangwon-ro 57, 123-4 Mangwon-dong. */
const ROMANIZED_STREET =
  `\\b${ADDRESS_NUMBER},? (?:[a-z]+ )?${ROMANIZED_NAME}` +
  `|\\b${ROMANIZED_NAME},? ${ADDRESS_NUMBER}${ADDRESS_NUMBER_END}` +
  `|\\b${ADDRESS_NUMBER}(?=,? [a-z]+-dong\\b)`;

/** The sources of case-insensitive patterns for road and lot addresses. */
export const STREET_PATTERNS = [SIDE_ROAD, ROAD, LOT, MARKED_LOT, ROMANIZED_STREET];
