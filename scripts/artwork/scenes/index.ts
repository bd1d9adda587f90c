import type { Scene } from '../engine/canvas';
import type { Composition } from '../types';
import { drawBeach, drawCliffs, drawHarbor } from './coasts';
import { drawLandscapePainter, drawTerraces, drawVillage } from './countryside';
import { drawDunes, drawSavanna } from './drylands';
import { drawBambooGrove, drawForestCabin, drawForestTrail } from './forests';
import {
  drawKarst,
  drawLakeTown,
  drawLowlandLake,
  drawMountainLake,
  drawRapids,
  drawWaterfall,
} from './lakes';
import { drawCanyon, drawCrags, drawHighlands, drawPeaks, drawRailway, drawVolcano } from './mountains';
import { drawFairground, drawGarden, drawMeadow } from './parks';
import { drawSkyline } from './skyline';
import { drawAtelier, drawHillTown, drawRiverTown, drawSquare } from './towns';

export const SCENES: Record<Composition, Scene> = {
  atelier: drawAtelier,
  bamboo: drawBambooGrove,
  beach: drawBeach,
  cabin: drawForestCabin,
  canyon: drawCanyon,
  cliffs: drawCliffs,
  crags: drawCrags,
  dunes: drawDunes,
  fairground: drawFairground,
  forestTrail: drawForestTrail,
  garden: drawGarden,
  harbor: drawHarbor,
  highlands: drawHighlands,
  hillTown: drawHillTown,
  karst: drawKarst,
  lakeTown: drawLakeTown,
  lowlandLake: drawLowlandLake,
  meadow: drawMeadow,
  mountainLake: drawMountainLake,
  painter: drawLandscapePainter,
  peaks: drawPeaks,
  railway: drawRailway,
  rapids: drawRapids,
  riverTown: drawRiverTown,
  savanna: drawSavanna,
  skyline: drawSkyline,
  square: drawSquare,
  terraces: drawTerraces,
  village: drawVillage,
  volcano: drawVolcano,
  waterfall: drawWaterfall,
};
