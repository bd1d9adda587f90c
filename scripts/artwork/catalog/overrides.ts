import type { Composition, Setting } from '../types';

/** Destinations whose defining sight, such as a volcano or a high-rise skyline, no catalog field states. */
const SCENARIO_IDS_BY_COMPOSITION: [Composition, string][] = [
  [
    'skyline',
    `au-melbourne au-sydney br-belo-horizonte br-curitiba br-sao-paulo ca-montreal ca-toronto ca-vancouver
     cl-santiago cn-guangzhou cn-shanghai cn-tianjin co-medellin gb-london gb-manchester jp-fukuoka jp-osaka
     jp-tokyo kr-seoul mx-mexico-city nl-rotterdam pl-warsaw sg-singapore th-bangkok tw-taipei us-atlanta
     us-austin us-chicago us-detroit us-houston us-los-angeles us-miami us-minneapolis us-new-york
     us-san-francisco us-seattle`,
  ],
  [
    'volcano',
    `cl-pucon es-la-palma id-mount-bromo it-etna jp-aso jp-niseko mx-iztaccihuatl nz-tongariro
     us-hawaii-volcanoes us-mount-rainier`,
  ],
  ['karst', 'cn-yangshuo th-cheow-lan-lake th-railay vn-ba-be-lake vn-phong-nha'],
  [
    'crags',
    `au-blue-mountains au-mount-arapiles cn-huangshan cn-zhangjiajie cz-bohemian-paradise de-saxon-switzerland
     gb-cheddar-gorge gr-meteora kr-seoraksan pl-ogrodzieniec pl-stolowe-mountains`,
  ],
  ['garden', 'cn-suzhou jp-kyoto kr-gyeongju th-sukhothai'],
  ['hillTown', 'es-cuenca es-granada es-toledo gb-edinburgh it-matera it-siena tr-safranbolu'],
  ['rapids', 'fr-verdon-gorge pl-pieniny'],
  ['dunes', 'ma-merzouga na-sossusvlei na-swakopmund'],
  ['canyon', 'ca-drumheller jo-dana jo-petra jo-wadi-rum tr-goreme us-colorado-springs us-sedona'],
  ['terraces', 'id-rantepao id-ubud np-bandipur vn-mai-chau vn-sa-pa'],
  ['bamboo', 'cn-chengdu cn-yixing'],
  ['savanna', 'ke-lake-naivasha'],
  ['waterfall', 'ar-iguazu ca-niagara-falls it-marmore mx-huasteca-potosina'],
  ['riverTown', 'be-bruges be-ghent dk-copenhagen it-venice nl-amsterdam se-stockholm vn-hoi-an'],
  [
    'harbor',
    'br-rio-de-janeiro cl-valparaiso es-cadaques it-amalfi it-cinque-terre it-genoa pt-lisbon tr-istanbul',
  ],
  ['square', 'cn-beijing cn-xian ma-marrakesh pl-krakow'],
  ['railway', 'de-schierke lk-ella'],
  ['painter', 'es-lanzarote fr-arles fr-giverny us-marfa us-palm-springs us-santa-fe us-tucson'],
  ['beach', 'au-ningaloo ie-strandhill tr-oludeniz'],
  ['lowlandLake', 'us-everglades'],
];

/** Destinations that look unlike the rest of their country or catalog landscape. */
export const SETTING_OVERRIDES: Partial<Record<string, Partial<Setting>>> = {
  'fr-paris': { architecture: 'parisian' },
  'gr-lake-kerkini': { isWinter: false },
  'lk-galle': { architecture: 'colonial' },
  'za-royal-natal': { composition: 'highlands', landscape: 'temperate' },
};

export function findCompositionOverride(scenarioId: string): Composition | undefined {
  return SCENARIO_IDS_BY_COMPOSITION.find(([, scenarioIds]) =>
    scenarioIds.split(/\s+/).includes(scenarioId),
  )?.[0];
}
