import { withReader } from '../device/content';
import { readOutputHeader } from '../utilities/images/inspect';

// The header of an output. Throws unless the file is complete.
export const inspectWhole = (content) => withReader(content, readOutputHeader);
