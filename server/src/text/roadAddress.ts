export interface RoadAddress {
  street: string;
  /** The building number, with the prefix 지하 for an address below the road. */
  number: string;
}

const STREET = /([가-힣][가-힣\d.·]*[로길](?: \d+[가-힣]{0,2}길)?)/.source;
const NUMBER = /((?:지하 ?)?\d+(?:-\d+)?)/.source;
/** The digits of 테헤란로7길, 을지로3가, 종로 3번 출구 and 대학로 2층 are not building numbers. */
const NOT_A_NUMBER = /(?![\d-]|[가-힣]{0,2}길|가|번 ?출|층|호)/.source;
const ROAD_ADDRESS = new RegExp(`${STREET} ?${NUMBER}${NOT_A_NUMBER}`);

const ENGLISH_STREET =
  /(?<street>[a-z]+(?: ?\d+)?[- ]?(?:ro|gil)(?: ?\d+[a-z]*[- ]?gil)?)/.source;
const ENGLISH_NUMBER = /(?<number>\d+(?:-\d+)?)/.source;
/** Only the district or the city can follow: "Euljiro 3 ga" is no address. */
const ENGLISH_END = /(?=$|,| seoul| [a-z]+-gu)/.source;
const ENGLISH_ROAD_ADDRESSES = [
  new RegExp(`^${ENGLISH_NUMBER},? ${ENGLISH_STREET}${ENGLISH_END}`, 'i'),
  new RegExp(`^${ENGLISH_STREET},? ${ENGLISH_NUMBER}${ENGLISH_END}`, 'i'),
];

/** Finds the street and building number in free text such as "서울 강남구 테헤란로 152, 3층". */
export function parseRoadAddress(text: string): RoadAddress | null {
  const parts = ROAD_ADDRESS.exec(text);
  return (
    parts && {
      street: parts[1].replace(' ', ''),
      number: parts[2].replace(' ', ''),
    }
  );
}

/** Reads "152 Teheran-ro, Gangnam-gu" and "Teheran-ro 152". */
export function parseEnglishRoadAddress(text: string): RoadAddress | null {
  const groups = ENGLISH_ROAD_ADDRESSES.map(
    pattern => pattern.exec(text)?.groups,
  ).find(Boolean);
  return groups ? {street: groups.street, number: groups.number} : null;
}
