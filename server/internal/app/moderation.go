package app

func (server *Server) mountModeration() {}
