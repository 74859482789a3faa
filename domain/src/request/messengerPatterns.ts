/** Messengers, social networks, maps and link shorteners. A link to a product remains. */
const CONTACT_HOST =
  '(?:kakao|instagram|facebook|whatsapp|(?:talk|map|blog|place)\\.naver)\\.com' +
  '|(?:t|telegram|line|wa|m|naver)\\.me|kko\\.to|lin\\.ee|band\\.us|goo\\.gl|bit\\.ly';

const LINK = `(?:https?://)?\\b(?:[a-z]+\\.){0,2}(?:${CONTACT_HOST})\\b(?:/[!-~]*[\\w/=])?`;

const KOREAN_SERVICE = '카톡|카카오톡|오픈 ?(?:채팅|톡)|텔레(?:그램)?|인스타(?:그램)?|위챗|아이디';
const ENGLISH_SERVICE = '\\b(?:kakao(?: ?talk)?|katalk|telegram|insta(?:gram)?|wechat|whatsapp)';

/** 라인 and "line" also mean a circuit, so they count only before "ID". */
const ID_LABEL = `(?:${KOREAN_SERVICE}|${ENGLISH_SERVICE}|라인|\\bline) ?id\\b(?: is)?`;
const LABEL_END = '(?:은|는|으?로|이|가)?[ :：=]{0,3}';
const ACCOUNT_ID = '(?=[\\d_.-]{0,20}[a-z])\\w[\\w.-]{2,30}\\w';

/** Only the id matches, so the reader sees what was removed: 카톡 abc123, Kakao ID: abc123. */
const LABELED_ID = `\\b(?!id\\b)(?<=(?:${KOREAN_SERVICE}|${ID_LABEL}|${ENGLISH_SERVICE} ?:)${LABEL_END})${ACCOUNT_ID}`;

/** An ordinary word can follow an English name, so the id must have a digit or an underscore. */
const ENGLISH_ID = `\\b(?<=${ENGLISH_SERVICE}(?: is| me at| at)? )(?=[a-z.-]{0,30}[\\d_])${ACCOUNT_ID}`;

const HANDLE = '(?<!\\w)[@＠][a-z][\\w.]{1,30}\\w';

/** The sources of case-insensitive patterns for messenger links and ids. */
export const MESSENGER_PATTERNS = [LINK, LABELED_ID, ENGLISH_ID, HANDLE];
