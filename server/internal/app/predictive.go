package app

import "buvard/server/internal/predictivetest"

func (server *Server) mountPredictiveTest() {
	predictivetest.Mount(server.Environment, predictivetest.Dependencies{
		Media:      server.Media,
		Generator:  server.Dependencies.Generator,
		PageReader: server.Dependencies.PageReader,
	})
}
