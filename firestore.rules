rules_version = '2';

// The fields and limits are those of app/domain/records.js. Whatever no rule allows is denied: every hard delete,
// `users/{uid}` itself, and the functions' own collections.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives its account by up to an hour, hence the check of accountDeletions.
    function isOwner(uid) {
      return request.auth != null
        && request.auth.uid == uid
        && request.auth.token.firebase.sign_in_provider == 'custom'
        && !exists(/databases/$(database)/documents/accountDeletions/$(uid));
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    // The bound is JavaScript's greatest safe integer.
    function isNonNegativeNumber(value) {
      return value is number && value >= 0 && value <= 9007199254740991;
    }

    function isNonNegativeInteger(value) {
      return value is int && isNonNegativeNumber(value);
    }

    // Milliseconds since the epoch, up to 9999-12-31.
    function isTimestamp(value) {
      return value is int && value >= 0 && value <= 253402214400000;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    // Here and in isHttpUrl, \s\x0B\p{Z}\x{FEFF} is JavaScript's white space. That of the rules is only ASCII.
    function isName(value, maxLength) {
      return isText(value, maxLength) && !value.matches('[\\s\\x0B\\p{Z}\\x{FEFF}]*');
    }

    // The app also parses the URL, which rules cannot. A pull leaves out a link that fails to parse.
    function isHttpUrl(value) {
      return isText(value, 2048)
        && value.matches('(?is)https?://[^/?#].*')
        && value.matches('[^\\s\\x0B\\p{Z}\\x{FEFF}]*');
    }

    function isLeapYear(year) {
      return year % 4 == 0 && (year % 100 != 0 || year % 400 == 0);
    }

    function isCalendarDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && !value.matches('.*-(02-30|(02|04|06|09|11)-31)')
        && (!value.matches('.*-02-29') || isLeapYear(int(value[0:4])));
    }

    // Reading an absent field denies the request, so each field that a rule checks is also required.
    function hasOnlyContent(data, contentFields) {
      return data.keys().hasOnly(contentFields.concat(['id', 'updatedAt', 'deletedAt', 'revision', 'receivedAt']));
    }

    // The purge counts its 30 days from receivedAt, so a client cannot choose it.
    function isCurrentVersion(data, id) {
      return data.id == id
        && isTimestamp(data.updatedAt)
        && (data.deletedAt == null || isTimestamp(data.deletedAt))
        && isNonNegativeInteger(data.revision)
        && data.receivedAt == request.time
        && (resource == null || data.updatedAt >= resource.data.updatedAt);
    }

    function isTombstone(data) {
      return hasOnlyContent(data, []) && data.deletedAt != null;
    }

    function isTagTombstone(data) {
      return hasOnlyContent(data, ['mergedIntoTagId'])
        && data.deletedAt != null
        && (data.mergedIntoTagId == null || isId(data.mergedIntoTagId));
    }

    function isTag(data) {
      return hasOnlyContent(data, ['name', 'mergedIntoTagId', 'createdAt'])
        && isName(data.name, 30)
        && (data.mergedIntoTagId == null || isId(data.mergedIntoTagId))
        && isTimestamp(data.createdAt);
    }

    function isDish(data) {
      return hasOnlyContent(data, ['name', 'cookedOn', 'rating', 'notes', 'createdAt'])
        && isName(data.name, 120)
        && isCalendarDate(data.cookedOn)
        && isNonNegativeInteger(data.rating)
        && data.rating <= 5
        && isText(data.notes, 20000)
        && isTimestamp(data.createdAt);
    }

    function isDishTag(data) {
      return hasOnlyContent(data, ['dishId', 'tagId', 'position'])
        && data.id == data.dishId + '_' + data.tagId
        && isNonNegativeInteger(data.position);
    }

    function isDishLink(data) {
      return hasOnlyContent(data, ['dishId', 'url', 'position'])
        && isId(data.dishId)
        && isHttpUrl(data.url)
        && isNonNegativeInteger(data.position);
    }

    function isMedia(data) {
      return hasOnlyContent(data, ['dishId', 'kind', 'width', 'height', 'durationSec', 'bytes', 'position', 'createdAt'])
        && isId(data.dishId)
        && data.kind in ['photo', 'video']
        && isNonNegativeInteger(data.width)
        && isNonNegativeInteger(data.height)
        && (data.durationSec == null || isNonNegativeNumber(data.durationSec))
        && isNonNegativeInteger(data.bytes)
        && isNonNegativeInteger(data.position)
        && isTimestamp(data.createdAt);
    }

    function isReminder(data) {
      return hasOnlyContent(data, ['time', 'weekdays', 'enabled'])
        && data.time.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
        && data.weekdays is list
        && data.weekdays.size() >= 1
        && data.weekdays.size() <= 7
        && data.weekdays.hasOnly([1, 2, 3, 4, 5, 6, 7])
        && data.enabled is bool;
    }

    match /users/{uid} {
      function canWrite(id) {
        return isOwner(uid) && isCurrentVersion(request.resource.data, id);
      }

      match /tags/{id} {
        allow read: if isOwner(uid);
        allow create, update: if canWrite(id) && isId(id)
          && (isTagTombstone(request.resource.data) || isTag(request.resource.data));
      }

      match /dishes/{id} {
        allow read: if isOwner(uid);
        allow create, update: if canWrite(id) && isId(id)
          && (isTombstone(request.resource.data) || isDish(request.resource.data));
      }

      match /dishTags/{id} {
        allow read: if isOwner(uid);
        allow create, update: if canWrite(id) && id.matches('[A-Za-z0-9-]{1,64}_[A-Za-z0-9-]{1,64}')
          && (isTombstone(request.resource.data) || isDishTag(request.resource.data));
      }

      match /dishLinks/{id} {
        allow read: if isOwner(uid);
        allow create, update: if canWrite(id) && isId(id)
          && (isTombstone(request.resource.data) || isDishLink(request.resource.data));
      }

      match /media/{id} {
        allow read: if isOwner(uid);
        allow create, update: if canWrite(id) && isId(id)
          && (isTombstone(request.resource.data) || isMedia(request.resource.data));
      }

      match /reminders/{id} {
        allow read: if isOwner(uid);
        allow create, update: if canWrite(id) && isId(id)
          && (isTombstone(request.resource.data) || isReminder(request.resource.data));
      }

      // The increment is not enforced: rules run before a transaction's preconditions, so a push that lost a race
      // would be denied instead of retried.
      match /sync/state {
        allow get: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && request.resource.data.keys().hasOnly(['revisionCounter'])
          && isNonNegativeInteger(request.resource.data.revisionCounter);
      }
    }
  }
}
