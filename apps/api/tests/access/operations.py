"""Who may call each operation, and a valid request for it.

A string such as "$lounge_id" stands for the value of that name in the `arranged_values` fixture.
"""

import json
from dataclasses import dataclass, field
from pathlib import Path

from tests.support.desk import build_pass
from tests.support.factory import PASSWORD

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
ROUTES = {
    operation["operationId"]: (method, path)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}

# `other_*` users are assigned to another lounge only.
ADMINS = {"admin", "other_admin"}
SIGNED_IN = {"agent", "supervisor", "other_supervisor"} | ADMINS
EVERYONE = SIGNED_IN | {"anonymous"}
LOUNGE_ADMINS = {"admin"}
LOUNGE_SUPERVISORS = {"supervisor"} | LOUNGE_ADMINS
LOUNGE_STAFF = {"agent"} | LOUNGE_SUPERVISORS
FEED = {"feed"}
CALLERS = EVERYONE | FEED


@dataclass
class Operation:
    allowed_callers: set
    body: dict | None = None
    query: dict = field(default_factory=dict)
    # Path parameters that take another arranged value than the one of their own name.
    path: dict = field(default_factory=dict)


AT_LOUNGE = {"loungeId": "$lounge_id"}
REASON = {"reason": "Checked with the airline"}
DESK_WRITE = {
    "id": "$new_id",
    "occurredAt": "$now",
    "agentId": "$agent_id",
    "capturedOffline": False,
}
LOUNGE = {"name": "Atrium", "airportIata": "LHR", "terminal": "", "capacity": 9, "timezone": "UTC"}
USER = {"email": "mei@example.com", "name": "Mei Tanaka", "role": "agent", "loungeIds": []}
PARTNER = {"name": "Solaris", "code": "S9", "colour": "#c2410c", "kind": "airline"}
PRICES = {"visitRate": "45.00", "guestFee": "20.00", "currency": "GBP"}
VALIDITY = {"validFrom": "2026-01-01", "validTo": "2028-12-31"}
CONTRACT = (
    PRICES
    | VALIDITY
    | {
        "name": "Business",
        "loungeIds": ["$lounge_id"],
        "docTypes": ["boardingPass"],
        "cabins": ["J"],
        "tiers": [],
        "guestAllowance": 1,
        "maxStayH": 3,
        "status": "active",
    }
)
CONTRACT_VERSION = {"expectedVersion": "$contract_version"}
FLIGHT = {"flightNo": "A7412", "date": "2027-05-12", "status": "boarding", "sched": "$now"}
VOUCHER_FILE = {"fileName": "a.csv", "content": "code,valid to\nHALO0001,2027-12-31\n"}
FLIGHT_FILE = {"fileName": "a.csv", "content": "flight,date,time\nA7412,2027-05-12,16:45\n"}
BILLED_VISIT = {"visit_id": "$billed_visit_id"}
FLAGGED_VISIT = {"visit_id": "$flagged_visit_id"}

OPERATIONS = {
    "getHealth": Operation(CALLERS),
    "describeLiveUpdates": Operation(CALLERS),
    "logIn": Operation(CALLERS, {"email": "$supervisor_email", "password": PASSWORD}),
    "refreshSession": Operation(CALLERS, {"refreshToken": "$refresh_token"}),
    "logOut": Operation(CALLERS, {"refreshToken": "$refresh_token"}),
    "acceptInvitation": Operation(
        CALLERS, {"email": "$user_email", "code": "$invitation_code", "password": PASSWORD}
    ),
    "getCurrentUser": Operation(SIGNED_IN),
    "changePassword": Operation(SIGNED_IN, {"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    "listLounges": Operation(SIGNED_IN),
    "createLounge": Operation(ADMINS, LOUNGE),
    "updateLounge": Operation(ADMINS, LOUNGE),
    "setLoungeLocation": Operation(ADMINS, {"lat": 1, "lng": 2, "accuracyM": 5}),
    "listTimeZones": Operation(ADMINS),
    "getSetupStatus": Operation(ADMINS),
    "listUsers": Operation(ADMINS),
    "inviteUser": Operation(ADMINS, USER),
    "updateUser": Operation(ADMINS, USER),
    "setUserActive": Operation(ADMINS, {"active": False}),
    "sendInvitation": Operation(ADMINS),
    "listDevices": Operation(LOUNGE_STAFF),
    "saveDevice": Operation(LOUNGE_STAFF, {"name": "Reader", "bleId": "B2"}),
    "deleteDevice": Operation(LOUNGE_STAFF),
    "listPartners": Operation(ADMINS),
    "getPartner": Operation(ADMINS),
    "createPartner": Operation(ADMINS, PARTNER),
    "updatePartner": Operation(ADMINS, PARTNER),
    "deactivatePartner": Operation(ADMINS),
    "reactivatePartner": Operation(ADMINS, path={"partner_id": "$inactive_partner_id"}),
    "getContract": Operation(ADMINS),
    "createContract": Operation(ADMINS, CONTRACT | {"partnerId": "$partner_id"}),
    "updateContract": Operation(ADMINS, CONTRACT | CONTRACT_VERSION),
    "previewContractRepricing": Operation(ADMINS, PRICES),
    "changeContractPrice": Operation(
        ADMINS, PRICES | CONTRACT_VERSION | {"effectiveFrom": "2027-07-01"}
    ),
    "listVouchers": Operation(ADMINS),
    "voidVoucher": Operation(ADMINS),
    "issueVoucherBatch": Operation(
        ADMINS, VALIDITY | {"id": "$new_id", "voucherCount": 2, "useCount": 1}
    ),
    "getVoucherBatch": Operation(ADMINS),
    "previewVoucherImport": Operation(ADMINS, VOUCHER_FILE),
    "importVouchers": Operation(ADMINS, VOUCHER_FILE),
    "syncPolicy": Operation(LOUNGE_STAFF, query=AT_LOUNGE),
    "listFlights": Operation(LOUNGE_STAFF, query=AT_LOUNGE),
    "setFlight": Operation(LOUNGE_SUPERVISORS, FLIGHT),
    "feedFlights": Operation(FEED, {"flights": [FLIGHT | {"fromAirport": "LHR"}]}),
    "previewFlightImport": Operation(LOUNGE_SUPERVISORS, FLIGHT_FILE),
    "importFlights": Operation(LOUNGE_SUPERVISORS, FLIGHT_FILE),
    "createVisit": Operation(
        LOUNGE_STAFF,
        DESK_WRITE
        | AT_LOUNGE
        | {"source": "camera", "verdict": "admitted", "document": build_pass(docNumber="NEW123")},
    ),
    "getVisit": Operation(LOUNGE_STAFF),
    "getWrittenVisit": Operation(LOUNGE_STAFF, path={"write_id": "$visit_id"}),
    "listDeskVisits": Operation(LOUNGE_STAFF),
    "checkOutVisit": Operation(LOUNGE_STAFF, DESK_WRITE),
    "reopenVisit": Operation(LOUNGE_STAFF, DESK_WRITE, path={"visit_id": "$closed_visit_id"}),
    "addVisitGuests": Operation(LOUNGE_STAFF, DESK_WRITE | {"guestsFree": 1}),
    "approveOverride": Operation(
        LOUNGE_STAFF, {"writeId": "$new_id", "email": "$supervisor_email", "password": PASSWORD}
    ),
    "listFlaggedVisits": Operation(LOUNGE_SUPERVISORS),
    "countFlaggedVisits": Operation(LOUNGE_SUPERVISORS),
    "acceptVisit": Operation(LOUNGE_SUPERVISORS, REASON | {"contractId": None}, path=FLAGGED_VISIT),
    "acceptVisits": Operation(
        LOUNGE_SUPERVISORS, REASON | {"visitIds": ["$flagged_visit_id"], "isComplimentary": True}
    ),
    "listContractOptions": Operation(LOUNGE_SUPERVISORS),
    "correctVisit": Operation(
        LOUNGE_SUPERVISORS,
        REASON
        | {"customerName": "Mei", "guestsFree": 1, "guestsPaid": 0, "contractId": "$contract_id"},
    ),
    "voidVisit": Operation(LOUNGE_ADMINS, REASON),
    "searchVisits": Operation(LOUNGE_STAFF, query=AT_LOUNGE),
    "exportSearch": Operation(LOUNGE_SUPERVISORS, query=AT_LOUNGE),
    "listSearchAgents": Operation(SIGNED_IN),
    "getVisitDetail": Operation(LOUNGE_STAFF),
    "getTraffic": Operation(LOUNGE_SUPERVISORS, query=AT_LOUNGE | {"day": "2027-05-12"}),
    "listAuditEntries": Operation(ADMINS),
    "voidAuditEntry": Operation(ADMINS, REASON),
    "getBillingOverview": Operation(ADMINS, query={"month": "$month"}),
    "getPartnerMonth": Operation(ADMINS),
    "listStatementLines": Operation(ADMINS),
    "exportStatementPdf": Operation(ADMINS),
    "exportStatementCsv": Operation(ADMINS),
    "closeBillingMonth": Operation(ADMINS, {"totals": [{"currency": "GBP", "amount": "40.00"}]}),
    "getVisitCharge": Operation(ADMINS, path=BILLED_VISIT),
    "createBillingAdjustment": Operation(
        ADMINS,
        REASON | {"id": "$new_id", "kind": "credit", "amount": "5.00"},
        path=BILLED_VISIT,
    ),
}

# POST operations that change no business record, and so have no audit entry.
UNAUDITED_OPERATION_IDS = {
    "refreshSession",
    "approveOverride",
    "previewContractRepricing",
    "previewVoucherImport",
    "previewFlightImport",
}


def resolve_references(template, values):
    if isinstance(template, dict):
        return {key: resolve_references(value, values) for key, value in template.items()}
    if isinstance(template, list):
        return [resolve_references(item, values) for item in template]
    is_reference = isinstance(template, str) and template.startswith("$")
    return values[template[1:]] if is_reference else template
