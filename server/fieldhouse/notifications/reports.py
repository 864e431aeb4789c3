"""Who was and was not reached by the notices of one call or of a whole request."""

from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fieldhouse.notifications.recipients import Recipient


@dataclass
class DeliveryReport:
    # By person id, so that a person counts once across several calls.
    recipients: dict[UUID, Recipient] = field(default_factory=dict)

    @property
    def unreached(self) -> list[Recipient]:
        """The recipients who can neither sign in nor be mailed."""
        return [item for item in self.recipients.values() if not (item.can_sign_in or item.email)]

    @property
    def reached_count(self) -> int:
        return len(self.recipients) - len(self.unreached)


def get_session_report(session: AsyncSession) -> DeliveryReport:
    """Return the combined report of every `send_notices` call in `session`."""
    report: DeliveryReport = session.info.setdefault("delivery_report", DeliveryReport())
    return report
