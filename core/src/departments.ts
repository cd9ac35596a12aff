// Codes and names: Etalab's "découpage administratif" (INSEE data), Licence Ouverte 2.0.
import list from './data/departments.json';

export interface Department {
  code: string;
  name: string;
  /** The administrative region, such as "Centre-Val de Loire". */
  region: string;
}

export const departments: readonly Department[] = list;

const byCode = new Map(departments.map((department) => [department.code, department]));

export const findDepartment = (code: string): Department | undefined => byCode.get(code);

/** The codes of every department in the same region, this one included. */
export function departmentsOfRegion(code: string): string[] {
  const region = byCode.get(code)?.region;
  return departments.filter((other) => other.region === region).map((other) => other.code);
}
