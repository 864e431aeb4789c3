"""The second step of a form whose effect depends on what was typed. See review_form.html."""

from collections.abc import Sequence
from dataclasses import dataclass
from hashlib import sha256


@dataclass(frozen=True)
class ReviewWarning:
    text: str
    # A label and a URL.
    link: tuple[str, str] | None = None


@dataclass(frozen=True)
class Review:
    """What submitting will do. If that differs at the confirmation, it is shown again."""

    # Pairs of a term and its value.
    details: Sequence[tuple[str, str]]
    warnings: Sequence[ReviewWarning] = ()

    @property
    def digest(self) -> str:
        return sha256(repr(self).encode()).hexdigest()


class ReviewRequiredError(Exception):
    def __init__(self, review: Review) -> None:
        super().__init__("review_digest does not match the review")
        self.review = review
