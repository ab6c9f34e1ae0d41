import amendments from './amendments';
import attempts from './attempts';
import auth from './auth';
import common from './common';
import diligence from './diligence';
import fields from './fields';
import history from './history';
import jobs from './jobs';
import office from './office';
import rules from './rules';
import settings from './settings';
import sync from './sync';
import unmatched from './unmatched';

export default {
  amendments,
  attempts,
  auth,
  common,
  diligence,
  fields,
  history,
  jobs,
  office,
  rules,
  settings,
  sync,
  unmatched,
};
