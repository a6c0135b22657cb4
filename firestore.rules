rules_version = '2';

// docs/access.md explains these rules. Whatever has no `allow` here is for the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function isCaller(memberId) {
      return request.auth != null && request.auth.uid == memberId;
    }

    // Lists live sites only. A removed member has no such document, which fails every rule that reads it.
    function getRoles() {
      return get(/databases/$(database)/documents/member_roles/$(request.auth.uid)).data;
    }

    function isMember(orgId) {
      return request.auth != null && getRoles().org_id == orgId;
    }

    function canReadSite(orgId, siteId) {
      return isMember(orgId) && siteId in getRoles().sites;
    }

    function canReadSection(orgId, siteId, sectionId) {
      return canReadSite(orgId, siteId) && sectionId in getRoles().sites[siteId].sections;
    }

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    // The tables of src/types/records/tables.ts, and the two collections that a client needs to catch up.
    function isSyncedCollection(collectionName) {
      return collectionName in [
        'backgrounds', 'chunks', 'coordinate_sets', 'coordinate_settings', 'deformation_files', 'features',
        'imports', 'photos', 'points', 'processes', 'progress_cells', 'restoration_jobs', 'splat_models',
        'tin_corrections', 'counters', 'tombstones'
      ];
    }

    // The owner reads a changeset before creating it, and later for its results.
    function isMissingOrOwned() {
      return resource == null || isCaller(resource.data.owner_id);
    }

    // applyChangeset checks the payload, and the owner of each record that it changes.
    function isValidChangeset(orgId, siteId, sectionId, role) {
      let data = request.resource.data;
      return hasExactFields(data, [
          'owner_id', 'org_id', 'site_id', 'section_id', 'format_version', 'tables', 'payload', 'sent_at',
          'received_at'
        ])
        && isCaller(data.owner_id)
        && data.org_id == orgId && data.site_id == siteId && data.section_id == sectionId
        && data.format_version is int && data.tables is list && data.payload is string
        && data.payload.toUtf8().size() <= 450000
        && data.sent_at is number && data.received_at == request.time
        && (role == 'manager' || (role == 'editor' && !('processes' in data.tables)));
    }

    function isValidMessage(orgId, siteId, messageId) {
      let data = request.resource.data;
      return data.keys().hasOnly([
          'id', 'org_id', 'site_id', 'author_id', 'body', 'mention_ids', 'attachment_path', 'created_at',
          'format_version'
        ])
        && isCaller(data.author_id)
        && data.id == messageId && data.org_id == orgId && data.site_id == siteId
        && data.body is string && data.body.size() <= 4000
        && data.mention_ids is list && data.mention_ids.size() <= 50
        && (!('attachment_path' in data) || (data.attachment_path is string && data.attachment_path.size() <= 700))
        && data.created_at == request.time && data.format_version is int;
    }

    function isValidReadMark(orgId, siteId, memberId) {
      let data = request.resource.data;
      return hasExactFields(data, ['member_id', 'org_id', 'site_id', 'last_read_at', 'format_version'])
        && data.member_id == memberId && data.org_id == orgId && data.site_id == siteId
        && data.last_read_at is timestamp && data.last_read_at <= request.time
        && data.format_version is int;
    }

    // Readable when it is missing too: that is how a device learns that its member was removed.
    match /member_roles/{memberId} {
      allow get: if isCaller(memberId);
    }

    match /orgs/{orgId} {
      allow get: if isMember(orgId);

      match /members/{memberId} {
        allow read: if isMember(orgId);
      }

      match /{collectionName}/{recordId} {
        allow read: if isSyncedCollection(collectionName) && isMember(orgId);
      }

      match /changesets/{changesetId} {
        allow get: if isMember(orgId) && isMissingOrOwned();
        allow create: if isMember(orgId) && isValidChangeset(orgId, null, null, getRoles().organization_role);
      }

      match /sites/{siteId} {
        allow get: if canReadSite(orgId, siteId);

        match /section_access/{accessId} {
          allow read: if canReadSite(orgId, siteId);
        }

        match /{collectionName}/{recordId} {
          allow read: if isSyncedCollection(collectionName) && canReadSite(orgId, siteId);
        }

        match /changesets/{changesetId} {
          allow get: if canReadSite(orgId, siteId) && isMissingOrOwned();
          allow create: if canReadSite(orgId, siteId)
            && isValidChangeset(orgId, siteId, null, getRoles().sites[siteId].role);
        }

        match /messages/{messageId} {
          allow read: if canReadSite(orgId, siteId);
          allow create: if canReadSite(orgId, siteId)
            && getRoles().sites[siteId].role in ['editor', 'manager']
            && isValidMessage(orgId, siteId, messageId);
        }

        match /read_marks/{memberId} {
          allow get: if isCaller(memberId) && canReadSite(orgId, siteId);
          allow list: if isCaller(resource.data.member_id) && canReadSite(orgId, siteId);
          allow create, update: if isCaller(memberId) && canReadSite(orgId, siteId)
            && isValidReadMark(orgId, siteId, memberId);
        }

        match /badges/{memberId} {
          allow get: if isCaller(memberId) && canReadSite(orgId, siteId);
          allow list: if isCaller(resource.data.member_id) && canReadSite(orgId, siteId);
        }

        match /sections/{sectionId} {
          allow get: if canReadSection(orgId, siteId, sectionId);

          match /{collectionName}/{recordId} {
            allow read: if isSyncedCollection(collectionName) && canReadSection(orgId, siteId, sectionId);
          }

          match /changesets/{changesetId} {
            allow get: if canReadSection(orgId, siteId, sectionId) && isMissingOrOwned();
            allow create: if canReadSection(orgId, siteId, sectionId)
              && isValidChangeset(orgId, siteId, sectionId, getRoles().sites[siteId].sections[sectionId]);
          }
        }
      }
    }
  }
}
