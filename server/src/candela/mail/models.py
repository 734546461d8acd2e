from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candela.database import Base
from candela.jobs.models import JobMixin
from candela.team.models import User


class EmailJob(JobMixin, Base):
    __tablename__ = "email_jobs"

    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str | None]

    recipient: Mapped[User] = relationship()
