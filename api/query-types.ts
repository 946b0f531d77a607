import type { api } from './generated';

type Endpoints = typeof api.endpoints;

export type QueryName = {
  [Name in keyof Endpoints]: Endpoints[Name] extends { useQuery: unknown } ? Name : never;
}[keyof Endpoints];

export type QueryArg<Name extends QueryName> = Endpoints[Name]['Types']['QueryArg'];
export type QueryResult<Name extends QueryName> = Endpoints[Name]['Types']['ResultType'];

export interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQueryName = {
  [Name in QueryName]: QueryResult<Name> extends Page ? Name : never;
}[QueryName];

export type PageItem<Name extends PagedQueryName> =
  QueryResult<Name> extends Page<infer Item> ? Item : never;
