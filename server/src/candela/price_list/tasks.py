from datetime import timedelta

from sqlalchemy import delete

from candela.clock import get_current_time
from candela.database import session
from candela.jobs.periodic import run_periodically
from candela.price_list.models import PriceListUpload

UPLOAD_RETENTION = timedelta(days=1)


@run_periodically(seconds=3600)
def prune_price_list_uploads() -> None:
    cutoff = get_current_time() - UPLOAD_RETENTION
    session.execute(delete(PriceListUpload).where(PriceListUpload.created_at < cutoff))
