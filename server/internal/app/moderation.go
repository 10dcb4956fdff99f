package app

import "buvard/server/internal/moderation"

func (server *Server) mountModeration() {
	moderation.Mount(server.Environment)
}
