from datetime import datetime

from cesta_clara.common.clock import get_current_time


def is_pro(pro_expires_at: datetime | None) -> bool:
    return pro_expires_at is not None and pro_expires_at > get_current_time()
