from candela.catalog.signals import catalog_changed
from candela.jobs.periodic import run_periodically
from candela.jobs.runner import handle_job
from candela.search.index.jobs import delete_old_jobs, request_update
from candela.search.models import ScanJob


@catalog_changed.connect
def update_after_catalog_change(_sender: None) -> None:
    request_update()


@run_periodically(seconds=600)
def reconcile_index() -> None:
    """Catch up with a new model file, a restored database or a step that failed."""
    delete_old_jobs()
    request_update()


@handle_job(ScanJob, timeout_seconds=1800)
def run_index_step(job: ScanJob) -> None:
    # Deferred, because OpenCV and ONNX Runtime are slow to import.
    from candela.search.index.building import run_step

    run_step(job)
