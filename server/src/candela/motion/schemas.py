from typing import Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field, RootModel

from candela.schemas import Reply, Schema, Timestamp


class MotionForm(Schema):
    # APIFlask ignores the aliases of file fields.
    offImage: UploadFile  # noqa: N815
    onImage: UploadFile  # noqa: N815
    duration_sec: int = Field(ge=3, le=8)


class MotionJob(Reply):
    id: UUID
    owner_id: UUID
    off_image_url: str
    on_image_url: str
    thumbnail_url: str
    duration_sec: int
    status: Literal["queued", "rendering", "done", "failed"]
    progress: float
    video_url: str | None
    width: int | None
    height: int | None
    error: str | None
    created_at: Timestamp


class MotionJobList(RootModel[list[MotionJob]]):
    pass
