#include "textflag.h"

// func keepVectorMaximum(target, other []uint8) int
// It needs only SSE2, which every amd64 processor has.
TEXT ·keepVectorMaximum(SB), NOSPLIT, $0-56
	MOVQ target_base+0(FP), DI
	MOVQ other_base+24(FP), SI
	MOVQ other_len+32(FP), CX
	ANDQ $-16, CX
	XORQ AX, AX

loop:
	CMPQ   AX, CX
	JGE    done
	MOVOU  (DI)(AX*1), X0
	MOVOU  (SI)(AX*1), X1
	PMAXUB X1, X0
	MOVOU  X0, (DI)(AX*1)
	ADDQ   $16, AX
	JMP    loop

done:
	MOVQ CX, ret+48(FP)
	RET
