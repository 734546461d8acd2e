"""A minimal Socket.IO client over one WebSocket, without background threads."""

import json
import time

import websocket

SOCKET_PATH = "/socket.io/?EIO=4&transport=websocket"


def open_websocket(port: int) -> websocket.WebSocket:
    return websocket.create_connection(
        f"ws://127.0.0.1:{port}{SOCKET_PATH}", timeout=30, http_no_proxy=["127.0.0.1"]
    )


class SocketClient:
    def __init__(self, port: int, token: str):
        self.websocket = open_websocket(port)
        self.websocket.recv()
        self.websocket.send("40" + json.dumps({"token": token}))
        reply = self._receive_packet(30)
        self.refusal = json.loads(reply[2:])["message"] if reply.startswith("44") else None

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        self.websocket.shutdown()

    def receive_event(self, timeout_seconds: float = 30) -> list:
        """Return `[name, *arguments]`, or `["disconnect"]` when the server ends the session."""
        packet = self._receive_packet(timeout_seconds)
        return json.loads(packet[2:]) if packet.startswith("42") else ["disconnect"]

    def _receive_packet(self, timeout_seconds: float) -> str:
        deadline = time.monotonic() + timeout_seconds
        while True:
            self.websocket.settimeout(max(0.01, deadline - time.monotonic()))
            packet = self.websocket.recv()
            if packet != "2":
                return packet
            self.websocket.send("3")
