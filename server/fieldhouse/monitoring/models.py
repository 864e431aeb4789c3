from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from fieldhouse.core.database import Base


class JobRun(Base):
    """The latest finished run of one job."""

    __tablename__ = "job_runs"

    job_name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]
    has_failed: Mapped[bool]
