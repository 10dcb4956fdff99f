package app

import "buvard/server/internal/library"

func (server *Server) mountLibrary() {
	library.Mount(server.Environment, server.Media)
}
