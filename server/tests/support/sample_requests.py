"""One valid request for each API operation, with a value in every field.

`$name` stands for the id of a record that tests/support/sample_records.py creates.
"""

import json
from string import Template

from tests.support.operations import OPERATIONS
from tests.support.sample_records import PROGRAM_EXTRA

_NOW = "2027-01-12T15:00:00Z"
_KEY = {"Idempotency-Key": "request-1"}
_CLIENT = {"client_id": "fieldhouse-app"}
_REFRESH = _CLIENT | {"grant_type": "refresh_token", "refresh_token": "$refresh_token"}
_PAGE = {"cursor": "", "limit": 10}
_FILTERS = {"branchId": ["$branch"], "category": ["sports"], "search": "ball"}
_CATALOG = _PAGE | _FILTERS | {"dateFrom": "2027-01-12", "dateTo": "2027-03-01"}
_CHILD = {"person_id": "$child"}
_VERSION = {"version": 1}
_HOLD = {"id": "$hold"}
_PARTICIPANTS = {"participants": [{"personId": "$child", "quantity": 1}], "joinWaitlist": False}
_ORDER = {
    "items": [_PARTICIPANTS | {"refId": "$program", "isAdditional": False}],
    "planIfNotOpen": True,
}
_EXPECTED_ITEMS = {"expectedItems": _ORDER["items"]}
_TICKET = {"id": "$rsvp", "ticket_id": "$ticket"}
_WEEKLY_DATE = {"id": "$weekly_booking", "class_id": "$weekly_class"}
_PREFER = {"Prefer": "return=representation"}
_SLOT = {"startsAt": "2027-01-16T20:00:00Z", "hourCount": 2, "extraIds": ["$extra"]}
_IMMUNIZATION = {"vaccine": "MMR", "date": "2022-05-09", "fileUrl": "/uploads/$new_upload"}
_PERSON = {
    "firstName": "Mia",
    "lastName": "Whitfield",
    "dateOfBirth": "2018-03-04",
    "relationship": "child",
    "gender": "Girl",
}
_MEMBERSHIP_CHANGE = {
    "action": "cancel",
    "membershipTypeId": "9b1c7a52-0d4e-4f0b-8a55-3c2f6e1d7b90",
    "startsOn": "2027-02-01",
    "monthCount": 1,
}
_HEALTH = {
    "allergies": ["Peanuts"],
    "medications": [{"name": "Albuterol", "dose": "2 puffs"}],
    "conditions": "Asthma",
    "version": 0,
}
_CONTACT = {
    "name": "Ruth Okafor",
    "phone": "(312) 555-0177",
    "relationship": "Aunt",
    "isEmergency": True,
    "isPickup": True,
    "adultPersonId": "$adult",
    "otherPersonIds": ["$sibling"],
    "otherRights": [{"personId": "$sibling", "isEmergency": True, "isPickup": False}],
}
_RESTRICTION = {
    "adultPersonId": "$adult",
    "name": "Marcus Whitfield",
    "note": "Call the front desk.",
    "otherPersonIds": ["$sibling"],
}
_SIGNATURE = {
    "personId": "$child",
    "formId": "$form",
    "version": 1,
    "answers": {"notes": "None"},
    "signedName": "Dana Whitfield",
}
_RENTAL = {
    "spaceId": "$space",
    "purpose": "Birthday party",
    "headcount": 10,
    "paymentOption": "deposit",
    "expectedTotalCents": 8500,
    "expectedDueOnApprovalCents": 2125,
    "cardId": "$card",
}
_CARD = {
    "number": "4242424242424242",
    "expMonth": 12,
    "expYear": 2030,
    "securityCode": "123",
    "postalCode": "60601",
    "shouldSave": True,
    "shouldSaveAfterPayment": False,
}
_MARK = {
    "clientId": "3f0c1c1e-6a51-4a53-9d0b-0d6d3c5b7a10",
    "sessionId": "$occurrence",
    "personId": "$child",
    "mark": "present",
    "takenAt": _NOW,
    "pickupAdultId": "$contact",
}
_DOSE_ID = "7b1d2c3e-4f50-4a61-8b72-9c83d94ea5b6"
_DOSE = {
    "personId": "$camper",
    "medication": "Albuterol",
    "dose": "2 puffs",
    "givenAt": _NOW,
    "retractionReason": "Wrong child",
}
_INCIDENT = {
    "sessionId": "$camp_day",
    "personIds": ["$camper"],
    "type": "injury",
    "occurredAt": _NOW,
    "location": "Gym",
    "peopleInvolved": "One child",
    "description": "Scraped a knee.",
    "photoUrls": ["/uploads/$new_upload"],
}

# An operation without input needs no entry.
SAMPLE_REQUESTS = {operation_id: {} for operation_id in OPERATIONS} | {
    "issueTokens": {"form": _REFRESH | {"code": "1", "code_verifier": "2", "redirect_uri": "3"}},
    "refreshTokens": {"form": _REFRESH},
    "revokeToken": {
        "form": _CLIENT | {"token": "$refresh_token", "token_type_hint": "refresh_token"}
    },
    "updateMe": {"header": _KEY, "json": {"homeBranchId": "$branch", "language": "es"} | _VERSION},
    "updatePhone": {"header": _KEY, "json": {"phone": "(312) 555-0188"} | _VERSION},
    "requestEmailChange": {"header": _KEY, "json": {"email": "dana.new@example.org"}},
    "cancelEmailChange": {"header": _KEY},
    "markAllNotificationsRead": {"header": _KEY},
    "createCalendarSubscription": {"header": _KEY},
    "revokeCalendarSubscription": {"header": _KEY},
    "signOutOtherDevices": {
        "header": _KEY,
        "json": {"refreshToken": "$refresh_token", "deviceToken": "token"},
    },
    "syncParts": {"query": {"part": ["me", "balance"], "digest": ["0123"]}},
    "listBranchUpdates": {"query": _PAGE},
    "getBranchUpdate": {"path": {"id": "$update"}},
    "getBranchHours": {"path": {"id": "$branch"}},
    "getBranchDay": {"path": {"id": "$branch"}, "query": {"date": "2027-01-16"}},
    "listClosures": {},
    "getClosure": {"path": {"id": "$closure"}},
    "createPerson": {"header": _KEY, "json": _PERSON},
    "getPerson": {"path": _CHILD},
    "updatePerson": {"header": _KEY, "path": _CHILD, "json": _PERSON | _VERSION},
    "removePerson": {"header": _KEY, "path": {"person_id": "$sibling"}},
    "updatePersonPhoto": {
        "header": _KEY,
        "path": _CHILD,
        "json": {"fileUrl": "/uploads/$new_upload"},
    },
    "deletePersonPhoto": {"header": _KEY, "path": _CHILD},
    "inviteAdult": {
        "header": _KEY,
        "path": {"person_id": "$adult"},
        "json": {"email": "invited@example.org"},
    },
    "updatePersonPermissions": {
        "header": _KEY,
        "path": {"person_id": "$adult"},
        "json": {"canBookForDependents": False} | _VERSION,
    },
    "previewMembershipChange": {"query": _MEMBERSHIP_CHANGE},
    "changeMembership": {
        "header": _KEY,
        "json": _MEMBERSHIP_CHANGE
        | {"expectedEffectiveOn": "2027-02-01", "expectedChargeCents": 0},
    },
    "listNotifications": {"query": _PAGE},
    "markNotificationRead": {"path": {"id": "$notification"}},
    "updateNotificationPreference": {
        "header": _KEY,
        "path": {"category": "bookings"},
        "json": {"isAlertEnabled": False, "isMailEnabled": False, "version": 0},
    },
    "registerDevice": {"json": {"token": "device-token"}},
    "uploadFile": {"multipart": {"file": "photo.jpg"}},
    "getHealthRecord": {"path": _CHILD},
    "getPersonCaregivers": {"path": _CHILD},
    "requestDeletion": {"header": _KEY},
    "withdrawDeletionRequest": {"header": _KEY},
    "updateHealthRecord": {"header": _KEY, "path": _CHILD, "json": _HEALTH},
    "createContact": {"header": _KEY, "path": _CHILD, "json": _CONTACT},
    "updateContact": {
        "header": _KEY,
        "path": {"contact_id": "$contact"},
        "json": _CONTACT | _VERSION,
    },
    "deleteContact": {
        "header": _KEY,
        "path": {"contact_id": "$contact"},
        "query": {"otherPersonIds": ["$sibling"]} | _VERSION,
    },
    "createPickupRestriction": {"header": _KEY, "path": _CHILD, "json": _RESTRICTION},
    "deletePickupRestriction": {"header": _KEY, "path": {"restriction_id": "$restriction"}},
    "createImmunization": {"header": _KEY, "path": _CHILD, "json": _IMMUNIZATION},
    "updateImmunization": {
        "header": _KEY,
        "path": {"immunization_id": "$immunization"},
        "json": _IMMUNIZATION | _VERSION,
    },
    "deleteImmunization": {
        "header": _KEY,
        "path": {"immunization_id": "$immunization"},
        "query": _VERSION,
    },
    "downloadImmunizationFile": {
        "path": {"immunization_id": "$immunization", "upload_id": "$immunization_file"}
    },
    "listPrograms": {
        "query": _CATALOG
        | {"age": 9, "personId": "$child", "isFeaturedFirst": True}
        | {"weekday": [2], "timeOfDay": ["morning"]}
    },
    "searchCatalog": {"query": {"query": "ball"}},
    "getProgram": {"path": {"id": "$program"}},
    "downloadProgramPhoto": {"path": {"id": "$program", "upload_id": "$program_photo"}},
    "listEvents": {"query": _CATALOG | {"minPriceCents": 0, "maxPriceCents": 5000}},
    "getEvent": {"path": {"id": "$event"}},
    "listClasses": {
        "query": _FILTERS
        | {
            "date": "2027-01-13",
            "instructor": ["Priya"],
            "timeOfDay": ["morning"],
            "favoritesOnly": False,
        }
    },
    "getClass": {"path": {"id": "$class"}},
    "addFavorite": {"path": {"id": "$class", "kind": "class"}},
    "removeFavorite": {"path": {"id": "$class", "kind": "class"}},
    "createWeeklyBookings": {
        "header": _KEY,
        "json": {"classId": "$weekly_class", "personIds": ["$child"]},
    },
    "stopWeeklyBooking": {"header": _KEY, "path": {"id": "$weekly_booking"}},
    "resumeWeeklyBooking": {"header": _KEY, "path": {"id": "$weekly_booking"}},
    "skipWeeklyDate": {"header": _KEY, "path": _WEEKLY_DATE},
    "restoreWeeklyDate": {"header": _KEY, "path": _WEEKLY_DATE},
    "getClassFilterOptions": {"query": {"branchId": ["$branch"]}},
    "listEligibility": {"path": {"id": "$program"}, "query": {"isAdditional": False}},
    "getOfferingQuote": {"path": {"id": "$program"}, "query": {"spotCount": 2}},
    "listRegistrations": {"query": _PAGE | {"period": "upcoming"}},
    "createRegistrations": {
        "header": _KEY,
        "json": _PARTICIPANTS | {"refId": "$class", "isAdditional": False},
    },
    "getRegistration": {"path": {"id": "$purchase"}},
    "listSchedule": {"query": _PAGE},
    "updateParticipants": {"header": _KEY, "path": _HOLD, "json": _PARTICIPANTS | _EXPECTED_ITEMS},
    "getProgramGroup": {"path": {"id": "$group"}},
    "createOrder": {"header": _KEY, "json": _ORDER},
    "updateOrder": {"header": _KEY, "path": {"id": "$order"}, "json": _ORDER | _EXPECTED_ITEMS},
    "updateExtras": {
        "header": _KEY,
        "path": {"id": "$order"},
        "json": {
            "selections": [
                {"registrationId": "$hold", "personId": "$child", "extraIds": [PROGRAM_EXTRA["id"]]}
            ]
        },
    },
    "updatePromoCode": {
        "header": _KEY,
        "path": {"id": "$order"},
        "json": {"promoCode": "SUMMER15"},
    },
    "getSignedForms": {"path": _HOLD},
    "getTransferOptions": {"path": {"id": "$purchase"}, "query": {"personId": "$child"}},
    "transferParticipant": {
        "header": _KEY,
        "path": {"id": "$purchase"},
        "json": {
            "personId": "$child",
            "refId": "$next_camp",
            "expectedDifferenceCents": 500,
            "cardId": "$card",
        },
    },
    "getTicketReturnQuote": {"path": _TICKET},
    "returnTicket": {"header": _KEY, "path": _TICKET},
    "getCheckout": {"path": _HOLD},
    "completeCheckout": {
        "header": _KEY,
        "path": _HOLD,
        "json": {"expectedTotalCents": 4000, "cardId": "$card"},
    },
    "signForms": {"header": _PREFER | _KEY, "path": _HOLD, "json": {"responses": [_SIGNATURE]}},
    "confirmHealth": {
        "header": _KEY | _PREFER,
        "path": _HOLD,
        "json": {"participants": [_HEALTH | {"personId": "$child"}]},
    },
    "cancelRegistration": {"header": _KEY, "path": {"id": "$purchase"}},
    "cancelRegistrations": {"header": _KEY, "json": {"registrationIds": ["$purchase"]}},
    "declinePromotion": {"header": _KEY, "path": {"id": "$waitlist_entry"}},
    "withdrawParticipant": {"header": _KEY, "path": _CHILD | {"id": "$purchase"}},
    "listSpaces": {"query": _PAGE | {"branchId": "$branch", "type": "gym"}},
    "getSpace": {"path": {"id": "$space"}},
    "listSpaceAvailability": {
        "path": {"id": "$space"},
        "query": {"dateFrom": "2027-01-16", "dayCount": 7},
    },
    "getRentalQuote": {"path": {"id": "$space"}, "query": _SLOT},
    "createRental": {"header": _KEY, "json": _SLOT | _RENTAL},
    "listInvoices": {"query": _PAGE},
    "getInvoice": {"path": {"invoice_id": "$invoice"}},
    "listPayments": {"query": _PAGE},
    "createPayment": {
        "header": _KEY,
        "json": {"invoiceIds": ["$invoice"], "amountCents": 4000, "cardId": "$card"},
    },
    "getPayment": {"path": {"payment_id": "$payment"}},
    "createCard": {"json": _CARD},
    "downloadReceipt": {"path": {"payment_id": "$payment"}},
    "mailReceipt": {"header": _KEY, "path": {"payment_id": "$payment"}},
    "listStatements": {},
    "downloadStatement": {"path": {"year": 2027}},
    "mailStatement": {"header": _KEY, "path": {"year": 2027}},
    "saveCard": {"header": _KEY, "path": {"card_id": "$card"}},
    "setDefaultCard": {"header": _KEY, "path": {"card_id": "$card"}},
    "getAutopay": {},
    "setDuesAutopay": {"header": _KEY, "json": {"cardId": "$card"}},
    "setPurchaseAutopay": {
        "header": _KEY,
        "path": {"consent_id": "$consent"},
        "json": {"cardId": "$card"},
    },
    "endAutopay": {"header": _KEY, "path": {"consent_id": "$consent"}},
    "deleteCard": {"header": _KEY, "path": {"card_id": "$card"}},
    "getRoster": {"path": {"id": "$occurrence"}},
    "listAttendanceEvents": {"path": _CHILD | {"id": "$occurrence"}},
    "listPickupAdults": {"path": {"id": "$occurrence"}, "query": {"personId": ["$child"]}},
    "listWalkInCandidates": {"path": {"id": "$class_occurrence"}, "query": {"search": "Dana"}},
    "createAdmission": {
        "header": _KEY,
        "path": {"id": "$class_occurrence"},
        "json": {"personId": "$walk_in"},
    },
    "createSessionMessage": {
        "header": _KEY,
        "path": {"id": "$occurrence"},
        "json": {"text": "Pickup is at the gym."},
    },
    "getParticipantDay": {"path": _CHILD | {"id": "$purchase"}},
    "updateAbsences": {
        "header": _KEY,
        "path": _CHILD | {"id": "$purchase"},
        "json": {"absentSessionIds": ["$camp_occurrence"], "note": "Dentist"},
    },
    "getSafetySheets": {"path": {"id": "$occurrence"}},
    "submitRoster": {"path": {"id": "$occurrence"}, "json": {"submittedAt": _NOW}},
    "syncMarks": {"json": {"marks": [_MARK]}},
    "listIncidents": {"query": _PAGE | {"status": "open"}},
    "createIncident": {"header": _KEY, "json": _INCIDENT},
    "getIncident": {"path": {"id": "$incident"}},
    "createIncidentNote": {
        "header": _KEY,
        "path": {"id": "$incident"},
        "json": {"text": "Called her father.", "status": "closed", "personIds": ["$camper"]}
        | _VERSION,
    },
    "sendGuardianSummary": {
        "header": _KEY,
        "path": {"id": "$incident"},
        "json": {"personId": "$camper", "text": "Ben scraped a knee."},
    },
    "getGuardianSummary": {"path": {"id": "$guardian_summary"}},
    "acknowledgeGuardianSummary": {"header": _KEY, "path": {"id": "$guardian_summary"}},
    "downloadSafetySheetFile": {"path": {"id": "$camp_day", "upload_id": "$camper_file"}},
    "logDose": {"path": {"id": "$camp_day", "dose_id": _DOSE_ID}, "json": _DOSE},
    "downloadIncidentPhoto": {"path": {"id": "$incident", "upload_id": "$incident_photo"}},
    "lookUpOutcome": {"path": {"key": "request-2"}},
    "listTasks": {"query": _PAGE | {"status": "open"}},
    "getTask": {"path": {"id": "$task"}},
    "updateTask": {"header": _KEY, "path": {"id": "$task"}, "json": {"status": "done"} | _VERSION},
    "updateTaskItem": {
        "header": _KEY,
        "path": {"id": "$task", "item_id": "$task_item"},
        "json": {"done": True} | _VERSION,
    },
    "getScannerEvent": {"path": {"id": "$event"}},
    "listScannerTickets": {"path": {"id": "$event"}, "query": _PAGE | {"search": "Dana"}},
    "scanMemberCard": {"header": _KEY, "json": {"code": "$member_number"}},
    "scanTicket": {"header": _KEY, "path": {"id": "$event"}, "json": {"code": "ticket-code"}},
}


def build_request(operation_id, record_ids):
    return json.loads(Template(json.dumps(SAMPLE_REQUESTS[operation_id])).substitute(record_ids))
