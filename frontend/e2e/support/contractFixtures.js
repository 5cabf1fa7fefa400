import {test as baseTest} from '@playwright/test';
import ApiClient from './ApiClient';

const provideProfile = async ({baseURL}, provide) =>
  provide(await ApiClient.createProfile(baseURL));

/** Two new profiles on the project's server, which is Django or the in-memory fake. */
export const test = baseTest.extend({
  api: provideProfile,
  otherApi: provideProfile,
});

export {expect} from '@playwright/test';
