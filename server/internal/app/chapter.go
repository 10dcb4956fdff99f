package app

func (server *Server) mountChapter() {}
