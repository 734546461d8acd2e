from candela.clock import get_current_time
from candela.jobs.periodic import run_periodically
from candela.stats.service import refresh_rankings


@run_periodically(seconds=120)
def refresh_product_rankings() -> None:
    refresh_rankings(get_current_time())
