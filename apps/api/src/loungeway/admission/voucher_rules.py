"""Rule 7: the voucher exists, is valid today and has a use left."""

from datetime import date

from loungeway.admission.types import AccessDocument, Reason, VoucherFacts


def check_voucher(
    document: AccessDocument, voucher: VoucherFacts | None, today: date
) -> list[Reason]:
    if document.doc_type != "voucher":
        return []
    if voucher is None:
        return ["voucherUnknown"]
    if voucher.status == "void":
        return ["voucherVoid"]
    reasons: list[Reason] = []
    if today < voucher.valid_from:
        reasons.append("voucherNotYetValid")
    if today > voucher.valid_to:
        reasons.append("voucherExpired")
    if voucher.uses_left <= 0:
        reasons.append("voucherUsedUp")
    return reasons
