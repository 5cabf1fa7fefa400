import {pressRow} from './pageActions';

/** Navigates from Home to the second adventure of the `example` campaign. */
const openExampleAdventure = async (page, example) => {
  await pressRow(page, example.campaigns[0].title);
  await pressRow(page, example.adventures[1].title);
};

export default openExampleAdventure;
