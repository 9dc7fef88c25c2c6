import { createLane } from '../utilities/scheduling';

// Whatever changes an output's file runs here, so that no two such operations interleave.
export const inFileLane = createLane();
