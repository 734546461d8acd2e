from uuid import UUID

from apiflask import APIBlueprint

from candela.auth.guards import get_current_user, require_member
from candela.auth.ownership import get_readable
from candela.media.images import MAX_IMAGE_BYTES
from candela.motion import models, service
from candela.motion.schemas import MotionForm, MotionJob, MotionJobList
from candela.uploads import limit_upload

blueprint = APIBlueprint("motion", __name__)


@blueprint.post("/motion")
@require_member
@limit_upload(2 * MAX_IMAGE_BYTES)
@blueprint.input(MotionForm, location="files", arg_name="form")
@blueprint.output(MotionJob, status_code=202)
def create_motion_job(form: MotionForm) -> MotionJob:
    job = service.create_job(
        get_current_user(), form.offImage.stream, form.onImage.stream, form.duration_sec
    )
    return MotionJob.model_validate(job)


@blueprint.get("/motion")
@require_member
@blueprint.output(MotionJobList)
def list_motion_jobs() -> MotionJobList:
    jobs = service.list_recent_jobs(get_current_user())
    return MotionJobList([MotionJob.model_validate(job) for job in jobs])


@blueprint.get("/motion/<uuid:job_id>")
@require_member
@blueprint.output(MotionJob)
def get_motion_job(job_id: UUID) -> MotionJob:
    return MotionJob.model_validate(get_readable(models.MotionJob, job_id, get_current_user()))


@blueprint.post("/motion/<uuid:job_id>/retry")
@require_member
@blueprint.output(MotionJob)
def retry_motion_job(job_id: UUID) -> MotionJob:
    return MotionJob.model_validate(service.retry_job(job_id, get_current_user()))


@blueprint.delete("/motion/<uuid:job_id>")
@require_member
@blueprint.output({}, status_code=204)
def delete_motion_job(job_id: UUID) -> None:
    service.delete_job(job_id, get_current_user())
