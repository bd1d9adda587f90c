import type { RegionTemplate, Scenario } from '../types/catalog';
import regions from './regions.json';

export const REGION_TEMPLATES: RegionTemplate[] = regions;

const REGIONS_BY_ID = new Map(REGION_TEMPLATES.map((region) => [region.id, region]));

export function getRegionTemplate(scenario: Scenario): RegionTemplate {
  const region = REGIONS_BY_ID.get(scenario.regionTemplateId);
  if (!region) {
    throw new Error(`Scenario "${scenario.id}" has unknown regionTemplateId "${scenario.regionTemplateId}"`);
  }
  return region;
}
