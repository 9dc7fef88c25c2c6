import { locations } from '../api/locations';
import { describeLocation } from '../utilities/locations';
import useObservable from './useObservable';

const labelOf = (where) => describeLocation(locations.describe(where));

export default function useLocations() {
    return { ...useObservable(locations), labelOf };
}
