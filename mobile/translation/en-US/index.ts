import addressFiles from './addressFiles';
import amendments from './amendments';
import attempts from './attempts';
import auth from './auth';
import awaitedProofs from './awaitedProofs';
import common from './common';
import company from './company';
import desk from './desk';
import diligence from './diligence';
import fields from './fields';
import history from './history';
import imports from './imports';
import incoming from './incoming';
import jobEditor from './jobEditor';
import jobPage from './jobPage';
import jobStatus from './jobStatus';
import jobs from './jobs';
import mailings from './mailings';
import merging from './merging';
import navigation from './navigation';
import office from './office';
import plan from './plan';
import profile from './profile';
import proofs from './proofs';
import rules from './rules';
import sameVisit from './sameVisit';
import settings from './settings';
import sync from './sync';
import table from './table';
import tabs from './tabs';
import timeline from './timeline';
import unmatched from './unmatched';
import wordings from './wordings';
import workloads from './workloads';

export default {
  addressFiles,
  amendments,
  attempts,
  auth,
  awaitedProofs,
  common,
  company,
  desk,
  diligence,
  fields,
  history,
  imports,
  incoming,
  jobPage,
  jobStatus,
  jobEditor,
  jobs,
  mailings,
  merging,
  navigation,
  office,
  plan,
  profile,
  proofs,
  rules,
  sameVisit,
  settings,
  sync,
  table,
  tabs,
  timeline,
  unmatched,
  wordings,
  workloads,
};
