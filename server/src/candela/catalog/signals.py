from blinker import Signal

# Sent inside the transaction that creates, edits or deletes products.
catalog_changed = Signal()
