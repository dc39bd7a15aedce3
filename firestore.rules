rules_version = '2';

// Anything that is not allowed here is denied, including every server-only collection.
// Limits repeat src/constants/limits.ts, and test/rules checks that they are equal.
// Each get() and getAfter() is a billed read, so no rule makes more than one.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    function isVerified(profile) {
      return profile.idStatus == 'verified';
    }

    // A deleted user's token stays valid for up to an hour, so the profile must still exist.
    function isVerifiedOwner(uid) {
      return isOwner(uid) && isVerified(get(getPath('profiles', uid)).data);
    }

    function isAcceptedFriend(uid) {
      let callerId = request.auth.uid;
      let pairId = callerId < uid ? callerId + '_' + uid : uid + '_' + callerId;
      return get(getPath('friendships', pairId)).data.state == 'accepted';
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // The values that a profile and its presence document must both hold.
    function getMirroredValues(data) {
      return [data.lunchStart, data.lunchEnd, data.minGapMinutes, data.sharingOn];
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && minimum <= value && value <= maximum;
    }

    // Epoch milliseconds before the year 3000, so that a friend's device can format any instant.
    function isInstant(value) {
      return isIntegerInRange(value, 0, 32503680000000);
    }

    function hasValidMirroredValues(data) {
      return isIntegerInRange(data.lunchStart, 0, 1439)
        && isIntegerInRange(data.lunchEnd, data.lunchStart + 1, 1440)
        && isIntegerInRange(data.minGapMinutes, 5, 240)
        && data.sharingOn is bool;
    }

    // Rules have no loops. Splitting the joined list restores it only if each element is a string
    // without a slash, and one pattern then checks all of the elements.
    function isIdList(ids, maxCount) {
      return ids == [] || (
        ids.size() <= maxCount
        && ids.toSet().size() == ids.size()
        && ids.join('/').split('/') == ids
        && (ids.join('/') + '/').matches('([\\w-]{1,128}/)+')
      );
    }

    match /profiles/{uid} {
      // A pattern counts code points, as the app does. size() counts an emoji twice.
      function isDisplayName(name) {
        return name.matches('\\P{Cc}{2,40}') && !name.matches('[\\p{Z}\\p{Cf}]+');
      }

      function hasValidSettings(profile) {
        return isDisplayName(profile.displayName)
          && hasValidMirroredValues(profile)
          && profile.notifyRequestReceived is bool
          && profile.notifyRequestAccepted is bool
          && profile.notifyBeforeClass is bool
          && profile.notifyEveningSummary is bool
          && profile.notifyTimetableChanges is bool;
      }

      function matchesPresence(profile) {
        let values = getMirroredValues(profile);
        return values == getMirroredValues(resource.data)
          || values == getMirroredValues(getAfter(getPath('presence', uid)).data);
      }

      allow get: if isOwner(uid);
      allow update: if isOwner(uid)
        && isVerified(resource.data)
        && getChangedFields().hasOnly([
          'displayName', 'lunchStart', 'lunchEnd', 'minGapMinutes', 'sharingOn',
          'notifyRequestReceived', 'notifyRequestAccepted', 'notifyBeforeClass',
          'notifyEveningSummary', 'notifyTimetableChanges'
        ])
        && hasValidSettings(request.resource.data)
        && matchesPresence(request.resource.data);
    }

    match /presence/{uid} {
      function isOverride(override) {
        return override.keys().hasOnly(['status', 'expiresAt'])
          && override.status in ['free', 'in_class', 'lunch']
          && isInstant(override.expiresAt);
      }

      function isValidPresence(presence) {
        return presence.status in [null, 'free', 'in_class', 'lunch', 'off_campus']
          && (presence.until == null || isInstant(presence.until))
          && presence.source in ['auto', 'manual']
          && isInstant(presence.updatedAt)
          && (presence.override == null || isOverride(presence.override))
          && hasValidMirroredValues(presence);
      }

      function matchesVerifiedProfile(presence) {
        let profile = getAfter(getPath('profiles', uid)).data;
        return isVerified(profile) && getMirroredValues(presence) == getMirroredValues(profile);
      }

      allow read: if isOwner(uid)
        || (isSignedIn()
          && resource.data.sharingOn == true
          && isAcceptedFriend(resource.data.profileId));
      allow update: if isOwner(uid)
        && getChangedFields().hasOnly([
          'status', 'until', 'source', 'updatedAt', 'override',
          'lunchStart', 'lunchEnd', 'minGapMinutes', 'sharingOn'
        ])
        && isValidPresence(request.resource.data)
        && matchesVerifiedProfile(request.resource.data);
    }

    match /pins/{uid} {
      allow get: if isOwner(uid);
      allow create, update: if isVerifiedOwner(uid)
        && request.resource.data.keys() == ['friendIds']
        && isIdList(request.resource.data.friendIds, 8);
    }

    match /groups/{uid} {
      function isGroup(group) {
        return group.keys().hasOnly(['id', 'name', 'memberIds'])
          && group.id.matches('[\\w-]{1,128}')
          && group.name.matches('\\P{Cc}{1,40}')
          && isIdList(group.memberIds, 20);
      }

      function isGroupList(groups) {
        let count = groups.size();
        return groups is list && count <= 10
          && (count < 1 || isGroup(groups[0]))
          && (count < 2 || isGroup(groups[1]))
          && (count < 3 || isGroup(groups[2]))
          && (count < 4 || isGroup(groups[3]))
          && (count < 5 || isGroup(groups[4]))
          && (count < 6 || isGroup(groups[5]))
          && (count < 7 || isGroup(groups[6]))
          && (count < 8 || isGroup(groups[7]))
          && (count < 9 || isGroup(groups[8]))
          && (count < 10 || isGroup(groups[9]));
      }

      allow get: if isOwner(uid);
      allow create, update: if isVerifiedOwner(uid)
        && request.resource.data.keys() == ['groups']
        && isGroupList(request.resource.data.groups);
    }

    // tokenId is {uid}_{installId}, and installId is a UUID.
    match /deviceTokens/{tokenId} {
      function isOwnInstall() {
        return tokenId.matches('[^_]+_[[:xdigit:]]{8}(-[[:xdigit:]]{4}){3}-[[:xdigit:]]{12}')
          && isOwner(tokenId.split('_')[0]);
      }

      function isValidDeviceToken(data) {
        return data.keys().hasOnly(['profileId', 'token', 'platform', 'updatedAt'])
          && data.token is string && isIntegerInRange(data.token.size(), 1, 4096)
          && data.platform in ['ios', 'android']
          && isInstant(data.updatedAt);
      }

      // Deleting needs no profile: it stores nothing, and it follows an account's deletion.
      allow get, delete: if isOwnInstall();
      allow list: if isOwner(resource.data.profileId);
      allow create, update: if isOwnInstall()
        && isValidDeviceToken(request.resource.data)
        && isVerifiedOwner(request.resource.data.profileId);
    }

    match /friendships/{pairId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;
    }

    match /sessions/{sessionId} {
      allow read: if isOwner(resource.data.ownerId);
    }

    match /blocks/{blockId} {
      allow read: if isOwner(resource.data.ownerId);
    }

    match /syncLogs/{logId} {
      allow read: if isOwner(resource.data.profileId);
    }

    match /deletionRequests/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
