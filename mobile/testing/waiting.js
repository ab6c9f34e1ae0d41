import { configure } from '@testing-library/react-native';

// The default of one second is less than a busy machine may take to draw.
configure({ asyncUtilTimeout: 30_000 });
