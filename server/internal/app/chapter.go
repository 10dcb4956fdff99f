package app

import "buvard/server/internal/chapter"

func (server *Server) mountChapter() {
	chapter.Mount(server.Environment, chapter.Dependencies{
		Media:      server.Media,
		Generator:  server.Dependencies.Generator,
		PageReader: server.Dependencies.PageReader,
	})
}
