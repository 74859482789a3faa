import collected from './licenses.json';

export interface License {
  name: string;
  /** An SPDX identifier, or null when the package states none. */
  license: string | null;
  /** Null for a package that ships no license file. */
  text: string | null;
}

function resolveText({ text_index, ...entry }: (typeof collected.libraries)[number]): License {
  return { ...entry, text: text_index === null ? null : (collected.texts[text_index] ?? null) };
}

/** `npm run licenses` writes the JSON file. */
export const LICENSES = {
  fonts: collected.fonts.map(resolveText),
  libraries: collected.libraries.map(resolveText),
};

/** The license of the district data prescribes this wording, so it is not translated. */
export const DISTRICT_DATA_ATTRIBUTION =
  '본 데이터는 통계청 통계지리정보서비스(SGIS, https://sgis.kostat.go.kr)에서 공공누리 제1유형으로 개방한 행정동 경계를 가공한 것이며(가공: vuski/admdongkor, https://github.com/vuski/admdongkor), CC BY 4.0으로 배포됩니다.';
