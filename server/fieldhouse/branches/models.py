from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.branches.features import BOOKING_FEATURES, Feature
from fieldhouse.database import Entity, create_enum_type


class Branch(Entity):
    __tablename__ = "branches"

    name: Mapped[str] = mapped_column(unique=True)
    # An IANA name, such as America/Chicago.
    timezone: Mapped[str]
    # An ISO 4217 code, the same for every branch of an installation.
    currency: Mapped[str] = mapped_column(default="USD")
    address: Mapped[str]
    phone: Mapped[str]
    # Free text with one line for each range of days.
    hours: Mapped[str] = mapped_column(default="")
    features: Mapped[list[Feature]] = mapped_column(
        ARRAY(create_enum_type(Feature)), default=lambda: list(BOOKING_FEATURES)
    )

    def __str__(self) -> str:
        return self.name
