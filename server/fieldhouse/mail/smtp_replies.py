"""Whether an SMTP refusal concerns one mail or all mail. Statuses are those of RFC 3463."""

import re

from aiosmtplib import SMTPRecipientRefused, SMTPResponseException, SMTPSenderRefused

from fieldhouse.mail.sender import MailRefusedError, MailServerUnavailableError

# The service is closing, a temporary login or rate failure, and a missing or wrong login.
_SENDER_CODES = frozenset({421, 454, 530, 535})
_MAILBOX_NOT_ALLOWED_CODE = 553
_MESSAGE_TOO_LARGE_CODE = 552
# Without the class digit: the sender's address, and congestion, which is Gmail's daily quota.
_SENDER_STATUS = re.compile(r"1\.[78]|4\.5")
# The recipient's address or mailbox, and the message's size or content.
_MAIL_STATUS = re.compile(r"1\.\d+|2\.\d+|3\.4|6\.\d+")
_POLICY_STATUS = re.compile(r"7\.\d+")


def _find_status(reply: SMTPResponseException) -> str:
    match = re.match(r"[45]\.\d{1,3}\.\d{1,3}", reply.message)
    return match[0] if match else ""


def describe_reply(reply: SMTPResponseException) -> str:
    """Return the codes, as in "550 5.4.5", without the text, which can quote an address."""
    return f"{reply.code} {_find_status(reply)}".strip()


def classify_refusal(reply: SMTPResponseException) -> MailServerUnavailableError | MailRefusedError:
    """Classify the reply to MAIL, RCPT or DATA."""
    reason = describe_reply(reply)
    status = _find_status(reply)[2:]
    is_sender_refused = (
        isinstance(reply, SMTPSenderRefused) and reply.code != _MESSAGE_TOO_LARGE_CODE
    )
    if is_sender_refused or reply.code in _SENDER_CODES or _SENDER_STATUS.fullmatch(status):
        return MailServerUnavailableError(reason)
    # Postfix and others delay the refusal of a sender, or of relaying, until RCPT.
    is_relay_refused = (
        isinstance(reply, SMTPRecipientRefused)
        and reply.code >= 500
        and _POLICY_STATUS.fullmatch(status)
    )
    is_mailbox_refused = reply.code == _MAILBOX_NOT_ALLOWED_CODE
    if is_relay_refused or (is_mailbox_refused and not _MAIL_STATUS.fullmatch(status)):
        return MailServerUnavailableError(reason, is_ambiguous=True)
    return MailRefusedError(reason, is_permanent=reply.code >= 500)
