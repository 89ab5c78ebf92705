import * as v from 'valibot';

import {
  type BackupFile,
  backupFileSchema,
  formatEntityTag,
  missingPartsRequestSchema,
} from '../../src/api/contract';
import { createId } from '../../src/domain/ids';
import {
  type ApiStandIn,
  createEmptyResponse,
  createErrorResponse,
  type RouteHandler,
} from './apiStandIn';

type StoredRevision = { revisionId: string; lastCloudBackupAt: string; backup: BackupFile };

/** One account's backups, which several phones can share. `revisions` is newest first. */
type CloudStorage = { revisions: StoredRevision[]; parts: Map<string, unknown> };

export function createCloudStorage(): CloudStorage {
  return { revisions: [], parts: new Map() };
}

function getLastSegment(route: string): string {
  return route.slice(route.lastIndexOf('/') + 1);
}

function createBackupRoutes({ revisions, parts }: CloudStorage): Record<string, RouteHandler> {
  return {
    'GET /backup/revisions': ({ route }) => {
      const revision = revisions.find(({ revisionId }) => revisionId === getLastSegment(route));
      const headers = revisions.map(({ revisionId, lastCloudBackupAt, backup }) => {
        const { schemaVersion, exportedAt, summary } = backup;
        return { revisionId, savedAt: lastCloudBackupAt, schemaVersion, exportedAt, summary };
      });
      return Response.json(revision ?? { revisions: headers });
    },
    'GET /backup/parts': ({ route }) => Response.json(parts.get(getLastSegment(route))),
    'PUT /backup/parts': ({ route, body }) => {
      parts.set(getLastSegment(route), body);
      return createEmptyResponse();
    },
    'POST /backup/parts/missing': ({ body }) => {
      const { partIds } = v.parse(missingPartsRequestSchema, body);
      return Response.json({ missingPartIds: partIds.filter(partId => !parts.has(partId)) });
    },
    'PUT /backup': ({ headers, body }) => {
      const backup = v.parse(backupFileSchema, body);
      const [latestRevision] = revisions;
      if (
        latestRevision &&
        headers.get('If-Match') !== formatEntityTag(latestRevision.revisionId)
      ) {
        return createErrorResponse('backupConflict');
      }
      if (backup.partIds?.some(partId => !parts.has(partId))) {
        return createErrorResponse('backupPartMissing');
      }
      const savedResponse = { revisionId: createId(), lastCloudBackupAt: backup.exportedAt };
      revisions.unshift({ ...savedResponse, backup });
      return Response.json(savedResponse);
    },
  };
}

/** Adds the cloud backup calls and `DELETE /account`, with the server's premium and phone checks. */
export function addBackupRoutes({ account, setRoute }: ApiStandIn, storage: CloudStorage): void {
  function requirePhoneCheck(handler: RouteHandler): RouteHandler {
    return request =>
      account.isPhoneCheckRequired ? createErrorResponse('phoneCheckRequired') : handler(request);
  }

  function requirePremium(handler: RouteHandler): RouteHandler {
    return request =>
      account.isPremium ? handler(request) : createErrorResponse('premiumRequired');
  }

  function deleteAccount(): Response {
    storage.revisions.length = 0;
    storage.parts.clear();
    return createEmptyResponse();
  }

  for (const [route, handler] of Object.entries(createBackupRoutes(storage))) {
    setRoute(route, requirePremium(requirePhoneCheck(handler)));
  }
  setRoute('DELETE /account', requirePhoneCheck(deleteAccount));
}
