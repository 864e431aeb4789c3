"""Delivery of notices to the app's list and by mail, each in its recipient's language."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from itertools import chain
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.auth.actor import SYSTEM_ACTOR, Actor
from fieldhouse.auth.users import normalize_email
from fieldhouse.core.clock import get_current_time
from fieldhouse.core.i18n import LazyText, _, use_language
from fieldhouse.mail.mailing_list import MailingList
from fieldhouse.mail.outbox import enqueue_mail
from fieldhouse.notifications.models import Notification
from fieldhouse.notifications.notices import Notice, NoticeCopy, RenderedNotice, render_copies
from fieldhouse.notifications.recipients import Recipient, address_notices, load_candidates
from fieldhouse.notifications.reports import DeliveryReport, get_session_report
from fieldhouse.notifications.types import (
    BULK_TYPES,
    CATEGORY_BY_TYPE,
    MAILED_TYPES,
    PAYMENT_TYPES,
    SAFETY_TYPES,
    URGENT_TYPES,
)

CopiesByRecipient = Mapping[Recipient, Sequence[NoticeCopy]]


async def send_notices(
    session: AsyncSession,
    notices: Sequence[Notice],
    *,
    actor: Actor = SYSTEM_ACTOR,
    mailing_list: MailingList | None = None,
) -> DeliveryReport:
    """Notify everyone in the audiences of `notices`, in at most three statements.

    Pass all the notices of one change together: a recipient's notices with the same type and title
    become one notification and one mail. The copy for `actor` is stored as read.
    With `mailing_list`, only its subscribers are mailed, in bulk and with an unsubscribe link.
    """
    return await send_notices_by_actor(session, {actor: notices}, mailing_list=mailing_list)


async def send_notices_by_actor(
    session: AsyncSession,
    notices_by_actor: Mapping[Actor, Sequence[Notice]],
    *,
    mailing_list: MailingList | None = None,
) -> DeliveryReport:
    """Like send_notices, for the changes of several actors in the same three statements."""
    report = DeliveryReport()
    all_notices = list(chain.from_iterable(notices_by_actor.values()))
    if not all_notices:
        return report
    candidates = await load_candidates(session, all_notices)
    for actor, notices in notices_by_actor.items():
        copies_by_recipient = address_notices(notices, candidates)
        _store_notifications(session, copies_by_recipient, actor)
        _enqueue_mails(session, copies_by_recipient, actor, mailing_list)
        report.recipients.update({item.person.id: item for item in copies_by_recipient})
    get_session_report(session).recipients.update(report.recipients)
    return report


def _store_notifications(
    session: AsyncSession, copies_by_recipient: CopiesByRecipient, actor: Actor
) -> None:
    for recipient, copies in copies_by_recipient.items():
        if recipient.user_id is None:
            continue
        with use_language(recipient.language):
            session.add_all(
                Notification(
                    user_id=recipient.user_id,
                    type=rendered.type,
                    title=rendered.title,
                    body=rendered.body,
                    target=rendered.target,
                    named_person_ids=_list_named_person_ids(rendered, actor),
                    read_at=get_current_time() if recipient.user_id == actor.user_id else None,
                )
                for rendered in render_copies(copies)
            )


def _enqueue_mails(
    session: AsyncSession,
    copies_by_recipient: CopiesByRecipient,
    actor: Actor,
    mailing_list: MailingList | None,
) -> None:
    # The adults of an imported household often share one address.
    recipients_by_email: defaultdict[str, list[Recipient]] = defaultdict(list)
    for recipient in copies_by_recipient:
        if recipient.email:
            recipients_by_email[normalize_email(recipient.email)].append(recipient)

    for email, recipients in recipients_by_email.items():
        if mailing_list and not mailing_list.is_subscribed(email):
            continue
        addressee = max(recipients, key=lambda recipient: recipient.can_sign_in)
        with use_language(addressee.language):
            rendered_notices = render_copies(
                copy
                for recipient in recipients
                for copy in copies_by_recipient[recipient]
                if _should_mail(copy.notice, recipient, actor)
            )
        for rendered in rendered_notices:
            enqueue_mail(
                session,
                recipient=email,
                language=addressee.language,
                subject=rendered.title,
                body=_format_mail_body(rendered.mail_body, addressee),
                named_person_ids=_list_named_person_ids(rendered, actor),
                is_urgent=rendered.type in URGENT_TYPES,
                is_bulk=mailing_list is not None or rendered.type in BULK_TYPES,
                unsubscribe_url=mailing_list.build_unsubscribe_url(email) if mailing_list else None,
            )


def _list_named_person_ids(rendered: RenderedNotice, actor: Actor) -> list[UUID]:
    return sorted(rendered.person_ids.union([actor.person_id] if actor.person_id else []))


def _should_mail(notice: Notice, recipient: Recipient, actor: Actor) -> bool:
    if not recipient.can_sign_in or notice.type in SAFETY_TYPES:
        return True
    if CATEGORY_BY_TYPE[notice.type] in recipient.unmailed_categories:
        return False
    return notice.type in (PAYMENT_TYPES if recipient.user_id == actor.user_id else MAILED_TYPES)


def _format_mail_body(body: str, recipient: Recipient) -> LazyText | str:
    if recipient.can_sign_in:
        return body
    return _(
        "{body}\n\nNo login for the Fieldhouse app? The front desk can help: call {branch} at"
        " {phone}.",
        body=body,
        branch=recipient.branch_name,
        phone=recipient.branch_phone,
    )
