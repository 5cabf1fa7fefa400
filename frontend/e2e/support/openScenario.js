import {pressRow, selectTab} from './pageActions';

/** Opens the scenario with `title` from Home. */
const openScenario = async (page, t, title) => {
  await selectTab(page, t('home.tabs.scenarios'));
  await pressRow(page, title);
};

export default openScenario;
