import 'react-native-get-random-values';
import {v4 as createUuid} from 'uuid';

const createId = () => createUuid();

export default createId;
