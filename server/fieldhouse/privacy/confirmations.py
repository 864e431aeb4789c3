"""The mails that confirm each step of a deletion request. They cannot be turned off."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.core.i18n import LazyText, _
from fieldhouse.households.models import Person
from fieldhouse.mail.outbox import enqueue_mail
from fieldhouse.privacy.blockers import Blocker
from fieldhouse.privacy.models import DeletionRequest


class ConfirmationMailer:
    """Keeps the address of the request's loaded user, which the erasure overwrites."""

    def __init__(self, session: AsyncSession, request: DeletionRequest) -> None:
        self._session = session
        self._email = request.user.email
        self._language = request.user.language
        self._branch = request.branch

    def confirm_request(self, persons: Sequence[Person], blockers: Sequence[Blocker]) -> None:
        body = _(
            "You asked {branch} to delete the data of: {names}.\n\nYou can withdraw the request"
            " in the app's settings until it is completed. After that, it can't be undone.",
            branch=self._branch.name,
            names=", ".join(person.full_name for person in persons),
        )
        if blockers:
            lines = LazyText(lambda: "\n".join(f"- {blocker.message}" for blocker in blockers))
            body = _("{body}\n\nBefore it can be completed:\n{lines}", body=body, lines=lines)
        self._enqueue_mail(_("We received your data deletion request"), body)

    def confirm_withdrawal(self) -> None:
        self._enqueue_mail(
            _("Your data deletion request is withdrawn"), _("Nothing has been deleted.")
        )

    def confirm_completion(self, full_names: Sequence[str]) -> None:
        body = _(
            "{branch} has deleted the data of: {names}.\n\nYour account is closed. Invoices are"
            " kept, without names, for the center's accounts.",
            branch=self._branch.name,
            names=", ".join(full_names),
        )
        self._enqueue_mail(_("Your data has been deleted"), body)

    def _enqueue_mail(self, subject: LazyText, body: LazyText) -> None:
        enqueue_mail(
            self._session,
            recipient=self._email,
            language=self._language,
            subject=subject,
            body=_(
                "{body}\n\nIf you didn't ask for this, call {branch} at {phone}.",
                body=body,
                branch=self._branch.name,
                phone=self._branch.phone,
            ),
        )
