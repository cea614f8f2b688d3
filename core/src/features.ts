import { chat } from './chat/feature';
import { events } from './events/feature';
import { groups } from './groups/feature';
import { people } from './people/feature';
import { defineModel, type Feature, type Model } from './sync/model';

export const features: readonly Feature[] = [people, groups, chat, events];

export const model: Model = defineModel(features);
