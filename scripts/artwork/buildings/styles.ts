import type { Canvas, Scene } from '../engine/canvas';
import type { Architecture } from '../types';
import {
  drawDomedPalace,
  drawKasbah,
  drawMonastery,
  drawMosque,
  drawPagoda,
  drawStupa,
  drawTempleHall,
  drawTieredTemple,
} from './easternLandmarks';
import type { Trim } from './house';
import type { RoofType } from './roofs';
import {
  drawBarn,
  drawBaroqueChurch,
  drawBasilica,
  drawBellTower,
  drawCastle,
  drawCathedral,
  drawChurch,
  drawDomedChapel,
  drawFortress,
  drawIronTower,
  drawTownHall,
  drawWindmill,
} from './westernLandmarks';

interface BuildingStyle {
  wallColors: string[];
  roofColors: string[];
  trimColors: string[];
  roofTypes: RoofType[];
  trims: Trim[];
  /** The floor count of the tallest town house. */
  floorCount: number;
  townLandmarks: Scene[];
  ruralLandmark: Scene;
  citadel?: Scene;
}

const TERRACOTTA_COLORS = ['#c8502f', '#b4422e', '#dc6c3c'];
const SLATE_COLORS = ['#505c74', '#44485c'];
const WOOD_COLORS = ['#6c4430', '#80402c'];

const STYLES: Record<Architecture, BuildingStyle> = {
  european: {
    wallColors: ['#fbe6c0', '#f6c880', '#f2b098', '#fff2dc', '#c0d8b8', '#b8d0e0'],
    roofColors: TERRACOTTA_COLORS,
    trimColors: WOOD_COLORS,
    roofTypes: ['gable', 'gable', 'mansard'],
    trims: ['frames', 'timber', 'frames'],
    floorCount: 3,
    townLandmarks: [drawCastle, drawCathedral, drawTownHall, drawChurch],
    citadel: drawCastle,
    ruralLandmark: drawChurch,
  },
  parisian: {
    wallColors: ['#fcecd0', '#f4dcb8', '#fff4e4'],
    roofColors: ['#64748c', '#505c74'],
    trimColors: ['#30486c'],
    roofTypes: ['mansard'],
    trims: ['frames'],
    floorCount: 3,
    townLandmarks: [drawIronTower],
    ruralLandmark: drawChurch,
  },
  british: {
    wallColors: ['#e4cca0', '#c8785c', '#fff4e4', '#ccc0ac'],
    roofColors: SLATE_COLORS,
    trimColors: ['#30486c', '#a83038'],
    roofTypes: ['gable', 'mansard'],
    trims: ['frames'],
    floorCount: 3,
    townLandmarks: [drawCathedral, drawTownHall],
    citadel: drawFortress,
    ruralLandmark: drawChurch,
  },
  dutch: {
    wallColors: ['#b45840', '#80483c', '#e8b878', '#4c6878', '#d08058'],
    roofColors: SLATE_COLORS,
    trimColors: ['#24483c'],
    roofTypes: ['stepped', 'stepped', 'gable'],
    trims: ['frames'],
    floorCount: 4,
    townLandmarks: [drawTownHall, drawChurch],
    ruralLandmark: drawWindmill,
  },
  nordic: {
    wallColors: ['#c0443c', '#f0b850', '#fff4e4', '#c0443c', '#6c9cb8'],
    roofColors: SLATE_COLORS,
    trimColors: ['#30486c'],
    roofTypes: ['gable'],
    trims: ['planks'],
    floorCount: 3,
    townLandmarks: [drawChurch, drawTownHall],
    ruralLandmark: drawChurch,
  },
  mediterranean: {
    wallColors: ['#fff0cc', '#fcd080', '#f4a880', '#fff8e8', '#f0907c'],
    roofColors: TERRACOTTA_COLORS,
    trimColors: ['#48806c', '#5884a8', '#80543c'],
    roofTypes: ['hip'],
    trims: ['shutters'],
    floorCount: 3,
    townLandmarks: [drawBasilica, drawBellTower, drawBasilica],
    citadel: drawFortress,
    ruralLandmark: drawBellTower,
  },
  aegean: {
    wallColors: ['#ffffff', '#ffffff', '#fff0dc'],
    roofColors: TERRACOTTA_COLORS,
    trimColors: ['#2870d0'],
    roofTypes: ['flat', 'flat', 'flat', 'hip'],
    trims: ['shutters'],
    floorCount: 2,
    townLandmarks: [drawDomedChapel],
    ruralLandmark: drawDomedChapel,
  },
  ottoman: {
    wallColors: ['#fff8e8', '#fce4b8', '#f4c0a0'],
    roofColors: TERRACOTTA_COLORS,
    trimColors: WOOD_COLORS,
    roofTypes: ['hip'],
    trims: ['timber', 'shutters'],
    floorCount: 3,
    townLandmarks: [drawMosque],
    ruralLandmark: drawMosque,
  },
  desert: {
    wallColors: ['#f4c890', '#e8a470', '#fce4bc', '#dc9468'],
    roofColors: TERRACOTTA_COLORS,
    trimColors: ['#2888a0', '#80402c'],
    roofTypes: ['flat'],
    trims: ['arches'],
    floorCount: 3,
    townLandmarks: [drawMosque, drawKasbah],
    ruralLandmark: drawKasbah,
  },
  eastAsian: {
    wallColors: ['#fff8ec', '#f4e4c8', '#c89868'],
    roofColors: ['#505c70', '#606c78'],
    trimColors: WOOD_COLORS,
    roofTypes: ['curved'],
    trims: ['lattice'],
    floorCount: 2,
    townLandmarks: [drawPagoda, drawTempleHall],
    ruralLandmark: drawTempleHall,
  },
  tropicalAsian: {
    wallColors: ['#f8cc60', '#fff0d4', '#c08858', '#a8d8c4'],
    roofColors: ['#b85434', '#8c5038'],
    trimColors: ['#6c4430', '#307878'],
    roofTypes: ['thatch', 'hip'],
    trims: ['shutters', 'planks'],
    floorCount: 2,
    townLandmarks: [drawTieredTemple, drawStupa],
    ruralLandmark: drawTieredTemple,
  },
  southAsian: {
    wallColors: ['#f4b098', '#fcdca0', '#fff4e0', '#90b8e8'],
    roofColors: TERRACOTTA_COLORS,
    trimColors: ['#307878'],
    roofTypes: ['flat', 'parapet'],
    trims: ['arches'],
    floorCount: 3,
    townLandmarks: [drawDomedPalace],
    ruralLandmark: drawDomedPalace,
  },
  himalayan: {
    wallColors: ['#fff8ec', '#f0dcbc', '#c87858'],
    roofColors: ['#802c28'],
    trimColors: ['#50302c'],
    roofTypes: ['banded'],
    trims: ['lattice'],
    floorCount: 2,
    townLandmarks: [drawMonastery, drawStupa],
    ruralLandmark: drawMonastery,
  },
  colonial: {
    wallColors: ['#fcc440', '#f07878', '#58b8c8', '#fff4e0', '#f09850', '#90c888'],
    roofColors: TERRACOTTA_COLORS,
    trimColors: ['#285888', '#6c4430'],
    roofTypes: ['hip', 'parapet'],
    trims: ['frames', 'shutters'],
    floorCount: 2,
    townLandmarks: [drawBaroqueChurch],
    ruralLandmark: drawBaroqueChurch,
  },
  newWorld: {
    wallColors: ['#c06850', '#fff4e4', '#90b8c8', '#f0cc80', '#a85844'],
    roofColors: SLATE_COLORS,
    trimColors: ['#30486c', '#24483c'],
    roofTypes: ['parapet', 'gable', 'parapet'],
    trims: ['frames', 'planks'],
    floorCount: 3,
    townLandmarks: [drawTownHall],
    ruralLandmark: drawBarn,
  },
};

const CHALET_OVERRIDES: Partial<BuildingStyle> = {
  wallColors: ['#b87848', '#fff2dc', '#986040'],
  roofColors: ['#6c5454', '#a04c38'],
  roofTypes: ['chalet'],
  trims: ['planks', 'shutters'],
};

const CHALET_ARCHITECTURES: Architecture[] = ['european', 'mediterranean', 'newWorld', 'colonial'];

export function getBuildingStyle({ architecture, landscape }: Canvas): BuildingStyle {
  if (!architecture) throw new Error('A scene with buildings requires options.architecture');
  const hasChalets = landscape === 'alpine' && CHALET_ARCHITECTURES.includes(architecture);
  return hasChalets ? { ...STYLES[architecture], ...CHALET_OVERRIDES } : STYLES[architecture];
}
