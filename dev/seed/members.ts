import type { CreateMemberRequest } from '@plotside/core';

export const SEED_ORGANISATION_NAME = 'Fenmoor Crop Research';

export const SEED_MEMBERS: CreateMemberRequest[] = [
  { displayName: 'Amara Okafor', active: true },
  { displayName: 'Tom Whitlock', active: true },
  { displayName: 'Zuzana Dvořáková', active: true },
  { displayName: 'Rajesh Iyer', active: true },
  { displayName: 'Siobhán O’Donnell', active: true },
  { displayName: 'Li Wei', active: true },
  { displayName: 'María Fernanda Castillo-Ibáñez', active: true },
  { displayName: 'Henrik Sørensen', active: false },
];
