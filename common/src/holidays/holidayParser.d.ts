export interface Holiday {
  name: string;
  start: Date;
  end: Date;
}

type AreaNames = Record<string, string> | undefined;

export default class Holidays {
  constructor(
    data: unknown,
    location?: { country: string; state?: string; region?: string },
    options?: { types: string[]; timezone: string },
  );
  getCountries(language: string): AreaNames;
  getStates(country: string, language: string): AreaNames;
  getRegions(country: string, state: string, language: string): AreaNames;
  getHolidays(year: number, language: string): Holiday[];
}
