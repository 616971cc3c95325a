from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(*actions):
    """Start all `actions` at the same instant, each on a thread, and return their results."""
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
