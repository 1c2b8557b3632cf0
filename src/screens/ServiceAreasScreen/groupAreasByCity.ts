import {type Language, SERVICE_AREAS} from '@gilnoon/domain';

interface CityAreas {
  city: string;
  areas: {id: string; name: string}[];
}

/** Returns the active areas in `language`, sorted by name within each city. */
export function groupAreasByCity(language: Language): CityAreas[] {
  const areas = SERVICE_AREAS.filter(area => area.active).map(area =>
    language === 'ko'
      ? {id: area.id, name: area.name, city: area.city}
      : {id: area.id, name: area.nameEn, city: area.cityEn},
  );
  const cities = new Set(areas.map(area => area.city));
  return Array.from(cities, city => ({
    city,
    areas: areas
      .filter(area => area.city === city)
      .sort((first, second) => first.name.localeCompare(second.name, language)),
  }));
}
