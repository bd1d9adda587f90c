import type { Scene } from '../engine/canvas';
import type { Composition } from '../types';
import { drawAtelier } from './ateliers';
import { drawBeach } from './beaches';
import { drawCanyon } from './canyons';
import { drawCliffs, drawHarbor } from './coasts';
import { drawLandscapePainter, drawTerraces, drawVillage } from './countryside';
import { drawDunes, drawSavanna } from './drylands';
import { drawBambooGrove, drawForestCabin, drawForestTrail } from './forests';
import { drawKarst, drawLakeTown, drawLowlandLake, drawMountainLake } from './lakes';
import { drawCrags, drawHighlands, drawPeaks, drawRailway, drawVolcano } from './mountains';
import { drawFairground, drawGarden, drawMeadow } from './parks';
import { drawRapids, drawWaterfall } from './rivers';
import { drawSkyline } from './skyline';
import { drawSquare } from './streets';
import { drawHillTown, drawRiverTown } from './towns';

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
