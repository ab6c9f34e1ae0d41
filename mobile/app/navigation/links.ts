import type { StringSchema } from 'yup';

import type { Attempt } from '@psf/core';

import type { Shown } from '@/lib/office/places';

import { PATH_PARAMS, URLS, type Url } from './urls';

type Params = Record<string, unknown>;

const HOME = { name: 'JobList', path: '/jobs' };
const MAX_KEPT_LINKS = 10;

const fits = (schema: StringSchema | undefined, value: unknown) =>
  typeof value === 'string' && schema?.isValidSync(value, { strict: true });

const partsOf = (path: string) => path.split('/').filter(Boolean);
const paramIn = (part: string) => (part.startsWith(':') ? part.slice(1) : null);
const paramsIn = ({ path }: Url) =>
  partsOf(path).flatMap((part) => paramIn(part) ?? []);

const queryOf = ({ query = {} }: Url, params: Params) =>
  Object.keys(query)
    .filter((name) => fits(query[name], params[name]))
    .map((name): [string, string] => [name, String(params[name])]);

function linkParams({ name, params = {} }: Shown): Params {
  // A list hands over its own copy of an attempt, and a link names it by id.
  return name === 'AttemptRecord' && 'attempt' in params
    ? { remoteId: (params.attempt as Attempt).id }
    : { ...params };
}

function linkOf(shown: Shown) {
  const params = linkParams(shown);
  if (shown.name === 'NotFound') return String(params.link);
  const url = URLS.find(
    (it) => it.name === shown.name && paramsIn(it).every((name) => params[name])
  );
  if (!url) return undefined;
  const path = url.path.replace(/:(\w+)/g, (_, name) => String(params[name]));
  const query = new URLSearchParams(queryOf(url, params)).toString();
  return query ? `${path}?${query}` : path;
}

/** The URL of the last of these screens that has one. */
export function linkOfScreens(screens: readonly Shown[]): string {
  const top = screens.at(-1);
  if (!top) return HOME.path;
  return linkOf(top) ?? linkOfScreens(screens.slice(0, -1));
}

function pathParams(url: Url, path: string) {
  const wanted = partsOf(url.path);
  const given = partsOf(path);
  const params: Params = {};
  const isMatch =
    wanted.length === given.length &&
    wanted.every((part, index) => {
      const name = paramIn(part);
      if (!name) return part === given[index];
      params[name] = given[index];
      return fits(PATH_PARAMS[name], given[index]);
    });
  return isMatch ? params : undefined;
}

function parentsOf({ name, parent = 'JobList' }: Url, params: Params): Shown[] {
  const url = URLS.find((it) => it.name === parent);
  if (name === HOME.name || !url) return [];
  const own = paramsIn(url).map((param) => [param, params[param]]);
  return [
    ...parentsOf(url, params),
    { name: parent, params: Object.fromEntries(own) },
  ];
}

/** The screen that a URL names, after those that Back leads through. */
export function screensOfLink(link: string | null): Shown[] {
  if (link === null || link === '/') return [{ name: HOME.name }];
  const [path = '', query] = link.split('?');
  const asked = Object.fromEntries(new URLSearchParams(query));
  for (const url of URLS) {
    const ids = pathParams(url, path);
    if (!ids) continue;
    const params = { ...ids, ...Object.fromEntries(queryOf(url, asked)) };
    return [...parentsOf(url, ids), { name: url.name, params }];
  }
  return [{ name: HOME.name }, { name: 'NotFound', params: { link } }];
}

/** The URLs of the last few screens, to be kept over a reload. */
export const linksOfTrail = (screens: readonly Shown[]) =>
  screens.slice(-MAX_KEPT_LINKS).flatMap((shown) => linkOf(shown) ?? []);

/** After a reload, Back leads the way that was come, with each list's filters. */
export function screensAtLaunch(link: string | null, kept: string[]) {
  const [first, ...rest] = kept;
  if (!first || kept.at(-1) !== link) return screensOfLink(link);
  return [
    ...screensOfLink(first),
    ...rest.flatMap((it) => screensOfLink(it).slice(-1)),
  ];
}
