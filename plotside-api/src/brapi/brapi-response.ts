import { createNotFoundError } from '@plotside/core';
import { z } from 'zod';
import { DEFAULT_PAGE_SIZE, type BrapiQuery } from './brapi-query.ts';

/** A record in the shape that the BrAPI specification gives it. */
export type Resource = Record<string, unknown>;

export interface PageRange {
  offset: number;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  totalCount: number;
}

export const brapiResponseSchema = z.object({
  metadata: z.object({
    datafiles: z.array(z.unknown()),
    status: z.array(z.unknown()),
    pagination: z.object({
      currentPage: z.int(),
      pageSize: z.int(),
      totalCount: z.int(),
      totalPages: z.int(),
    }),
  }),
  result: z.looseObject({}).describe('As in the BrAPI 2.1 specification'),
});
export type BrapiResponse = z.output<typeof brapiResponseSchema>;

/** Clients take a `pageSize` of 0 to mean that `result` is a record and has no `data` array. */
const NO_PAGINATION = { currentPage: 0, pageSize: 0, totalCount: 0, totalPages: 0 };

export function getPageRange({ page = 0, pageSize = DEFAULT_PAGE_SIZE }: BrapiQuery): PageRange {
  return { offset: page * pageSize, limit: pageSize };
}

export function slicePage<Item>(items: Item[], query: BrapiQuery): Page<Item> {
  const { offset, limit } = getPageRange(query);
  return { items: items.slice(offset, offset + limit), totalCount: items.length };
}

export function createResponse(result: Resource, pagination = NO_PAGINATION): BrapiResponse {
  return { metadata: { datafiles: [], status: [], pagination }, result };
}

export function createListResponse(
  { items, totalCount }: Page<unknown>,
  query: BrapiQuery,
  otherFields?: Resource,
): BrapiResponse {
  const pageSize = getPageRange(query).limit;
  const totalPages = Math.ceil(totalCount / pageSize);
  return createResponse(
    { ...otherFields, data: items },
    { currentPage: query.page ?? 0, pageSize, totalCount, totalPages },
  );
}

/** Converts a list that was filtered by the id `value` of `field` to the response for that id. */
export function extractRecord(list: BrapiResponse, field: string, value: string): BrapiResponse {
  const [record] = list.result.data as Resource[];
  if (!record) throw createNotFoundError(field, 'record', value);
  return createResponse(record);
}
