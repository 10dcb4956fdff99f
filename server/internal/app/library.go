package app

func (server *Server) mountLibrary() {}
