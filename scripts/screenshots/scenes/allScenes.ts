import { DATA_SCENES } from './dataScenes';
import { FORM_SCENES } from './formScenes';
import { HOME_SCENES } from './homeScenes';
import { REVIEW_SCENES } from './reviewScenes';
import { SETTINGS_SCENES } from './settingsScenes';

export const ALL_SCENES = [
  ...HOME_SCENES,
  ...FORM_SCENES,
  ...REVIEW_SCENES,
  ...SETTINGS_SCENES,
  ...DATA_SCENES,
];
