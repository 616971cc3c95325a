import '@/i18n';

import { configure } from '@testing-library/react-native';

// Screens wait for a real server, on machines that may be busy.
configure({ asyncUtilTimeout: 30_000 });
