"""Notices, their audiences, and their rendering for one recipient."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass, replace
from typing import NamedTuple
from uuid import UUID

from fieldhouse.branches.models import Branch
from fieldhouse.core.i18n import LazyText, _
from fieldhouse.notifications.types import NotificationType

# A placeholder value for a notice's text, as in `_("Booked for {names}", names=PERSON_NAMES)`.
# It becomes the first names of those `person_ids` whom the recipient may see. Users' text cannot
# imitate it, because PostgreSQL stores no NUL character.
PERSON_NAMES = "\0names\0"


@dataclass(frozen=True, kw_only=True)
class Audience:
    # The household's head is always a recipient.
    household_id: UUID | None = None
    # The members of that household whom the notice is about. Each adult among them is a recipient,
    # and for a minor so is every adult who may book for dependents.
    person_ids: Collection[UUID] = ()
    includes_all_adults: bool = False
    # Set when the text can describe any member's registration. It excludes a head who is on a
    # member's do-not-release list.
    may_concern_any_member: bool = False
    # Further recipients from any household, such as a payer or assigned staff.
    user_ids: Collection[UUID] = ()


@dataclass(frozen=True, kw_only=True)
class Notice:
    type: NotificationType
    audience: Audience
    title: LazyText | str
    body: LazyText | str
    # The path of the app's deep link to open, such as registrations/<id>.
    target: str
    # Follows the body, once however many notices are merged: a reason or a phone number.
    postscript: LazyText | str = ""
    # Replaces `body` in the mail, for text too long for the list, such as a receipt.
    mail_body: LazyText | str | None = None
    # The people outside the audience's household whom the text names, for deletion requests.
    named_person_ids: Collection[UUID] = ()
    # For a recipient on a do-not-release list. `masked_body` also replaces `mail_body`.
    masked_title: LazyText | None = None
    masked_body: LazyText | None = None

    def apply_mask(self) -> "Notice":
        return replace(
            self,
            title=self.masked_title or self.title,
            body=self.masked_body or self.body,
            mail_body=self.masked_body or self.mail_body,
        )


class PersonName(NamedTuple):
    """Sorts in household order."""

    color_index: int
    first_name: str
    person_id: UUID


class NoticeCopy(NamedTuple):
    """A notice for one recipient, with the names that this recipient may see."""

    notice: Notice
    names: frozenset[PersonName]


@dataclass(frozen=True, kw_only=True)
class RenderedNotice:
    type: NotificationType
    title: str
    body: str
    mail_body: str
    target: str
    person_ids: set[UUID]


def format_contact_line(branch: Branch) -> LazyText:
    return _("Questions? Call {branch} at {phone}.", branch=branch.name, phone=branch.phone)


def render_copies(copies: Iterable[NoticeCopy]) -> list[RenderedNotice]:
    """Render `copies` in the current language, merging those with the same type and title."""
    groups: defaultdict[tuple[NotificationType, str], list[NoticeCopy]] = defaultdict(list)
    for copy in copies:
        groups[copy.notice.type, str(copy.notice.title)].append(copy)
    return [_render_group(group) for group in groups.values()]


def _render_group(copies: list[NoticeCopy]) -> RenderedNotice:
    bodies = [(notice.body, names) for notice, names in copies]
    mail_bodies = [(notice.mail_body or notice.body, names) for notice, names in copies]
    postscripts = [(notice.postscript, names) for notice, names in copies]
    return RenderedNotice(
        type=copies[0].notice.type,
        title=_merge_texts([(notice.title, names) for notice, names in copies], separator=" "),
        body=_merge_texts(bodies + postscripts, separator=" "),
        mail_body=_merge_texts(mail_bodies + postscripts, separator="\n\n"),
        target=copies[0].notice.target,
        person_ids={name.person_id for copy in copies for name in copy.names}.union(
            *(copy.notice.named_person_ids for copy in copies)
        ),
    )


def _merge_texts(
    texts: Iterable[tuple[LazyText | str, frozenset[PersonName]]], *, separator: str
) -> str:
    """Join the distinct texts, each with all of its names in place of PERSON_NAMES."""
    names_by_text: defaultdict[str, set[PersonName]] = defaultdict(set)
    for text, names in texts:
        names_by_text[str(text)].update(names)
    return separator.join(
        text.replace(PERSON_NAMES, ", ".join(name.first_name for name in sorted(names)))
        for text, names in names_by_text.items()
        if text
    )
